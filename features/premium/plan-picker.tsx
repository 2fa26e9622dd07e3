import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { Product } from '@/services/billing';

const PLAN_WIDTH = 120;

const useStyles = themedStyles((theme) => ({
  plans: { alignItems: 'stretch' },
  plan: {
    flexGrow: 1,
    gap: 2,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.hairline,
    backgroundColor: theme.panel,
  },
  chosen: { borderColor: theme.hues.action.ink },
  lastLine: { minHeight: 24 },
}));

/** How much less a yearly plan costs than twelve months, rounded down. */
function savingPercent(product: Product, products: readonly Product[]): number {
  const monthly = products.find(({ period }) => period === 'monthly');
  if (product.period !== 'yearly' || !monthly) return 0;
  return Math.floor(100 * (1 - product.price / (12 * monthly.price)));
}

interface Props {
  products: readonly Product[];
  chosen: Product;
  onChoose: (product: Product) => void;
}

export function PlanPicker({ products, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  // Under large text the plans stack, rather than break a price.
  const flexBasis = PLAN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={t('premium.plan')} style={styles.plans}>
      {products.map((product) => {
        const selected = product.id === chosen.id;
        const percent = savingPercent(product, products);
        return (
          <Tappable
            key={product.id}
            role="radio"
            aria-checked={selected}
            onPress={() => onChoose(product)}
            style={[styles.plan, { flexBasis }, selected && styles.chosen]}
          >
            <Row spread>
              <Text variant="label">{t(`premium.periods.${product.period}`)}</Text>
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={selected ? 'action' : 'quiet'}
              />
            </Row>
            <Text variant="hero">{product.priceText}</Text>
            <Row wrap spread gap="xxs" style={styles.lastLine}>
              <Text variant="note" tone="supporting">
                {t(`premium.per.${product.period}`)}
              </Text>
              {percent > 0 && <Badge label={t('premium.saving', { percent })} />}
            </Row>
          </Tappable>
        );
      })}
    </Row>
  );
}

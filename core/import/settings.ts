export type SettingKind =
  | 'dateColumn'
  | 'dateOrder'
  | 'person'
  | 'decimalMark'
  | 'hrvMethod'
  | 'yesOrCount'
  | 'unit'
  | 'stonePoint'
  | 'glassSize'
  | 'scale'
  | 'direction'
  | 'strays'
  | 'repeats'
  | 'columns';

/** What the person has chosen, by the keys of the settings and columns that they chose it for. */
export type Choices = Readonly<Record<string, string | undefined>>;

/** One decision about how to read a file. The file settles most, and the person can overrule it. */
export interface Setting {
  kind: SettingKind;
  /** Where in `Choices` the answer goes. One answer may serve several columns. */
  keys: string[];
  /** The names of the columns that it is about. */
  columns: string[];
  /** A cell that shows what is being decided. */
  example: string;
  options: string[];
  /** What the example means under each option, where that makes the choice plainer. */
  meanings?: string[];
  /** The file leaves this open, so the person is asked. */
  asked: boolean;
  /** Null while it is asked and not answered. */
  value: string | null;
}

export interface Decision extends Pick<Setting, 'columns' | 'example' | 'options' | 'meanings'> {
  /** What the file itself shows, or null if it leaves the matter open. */
  evident: string | null;
}

export const choiceKey = (kind: SettingKind | 'target', subject: string): string =>
  `${kind}/${subject}`;

export function decide(
  choices: Choices,
  kind: SettingKind,
  subject: string,
  { evident, ...decision }: Decision,
): Setting {
  const key = choiceKey(kind, subject);
  const chosen = decision.options.find((option) => option === choices[key]);
  return { ...decision, kind, keys: [key], asked: evident === null, value: chosen ?? evident };
}

export const choose = (choices: Choices, keys: readonly string[], value: string): Choices => ({
  ...choices,
  ...Object.fromEntries(keys.map((key) => [key, value])),
});

/** The settings to put to the person. Columns that lack the same kind of unit share a question. */
export function questionsAmong(settings: readonly Setting[]): Setting[] {
  const questions = new Map<string, Setting>();
  for (const setting of settings.filter(({ asked }) => asked)) {
    const isShared = setting.kind === 'unit' && setting.options[0] === 'cm';
    const topic = String(isShared ? setting.options : setting.keys);
    const earlier = isShared ? questions.get(topic) : undefined;
    questions.set(
      topic,
      earlier
        ? {
            ...earlier,
            keys: [...earlier.keys, ...setting.keys],
            columns: [...earlier.columns, ...setting.columns],
            value: setting.value === null ? null : earlier.value,
          }
        : setting,
    );
  }
  return [...questions.values()];
}

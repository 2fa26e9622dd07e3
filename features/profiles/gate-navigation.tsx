import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Navigator } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

/** Stands in for the journal's navigator and shows none of its screens, so the address is kept. */
export function InsteadOfScreens({ children }: { children: ReactNode }) {
  return <Navigator initialRouteName="(tabs)">{children}</Navigator>;
}

/** Forgets every screen and parameter behind the gate, which leaves Today. */
export function ForgetScreens({ onDone }: { onDone: () => void }) {
  const navigation = useNavigation();
  const { key, name, params } = useRoute();
  const [paramsBefore] = useState(params);
  // A navigator mounted before the reset has been rendered would take the old screens over.
  const rendered = params !== paramsBefore;

  // Not a layout effect: until the old screens' effects end, a form among them can refuse this.
  useEffect(() => {
    if (rendered) return onDone();
    navigation.dispatch(
      CommonActions.reset({ routes: [{ key, name, params: { screen: '(tabs)' } }] }),
    );
  }, [navigation, key, name, rendered, onDone]);
  return null;
}

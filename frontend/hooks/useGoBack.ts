// Leaves a screen. One that was opened by its address has nothing behind it, and goes to the first screen.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // `goBack` pops the top of the stack, so a late reply or a second tap would close another screen.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else
      navigation.dispatch(({ routeNames }) =>
        CommonActions.reset({ routes: routeNames.slice(0, 1).map((name) => ({ name })) }),
      );
  }, [navigation]);
}

import { router, useNavigation } from 'expo-router';

/** Goes back, unless the parent has already left while the server was answering. */
export function useLeave() {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/parent');
  };
}

import { useNavigation } from '@react-navigation/native';

/** For closing a screen after a save. The user may have left it meanwhile, and then there is nothing to close. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

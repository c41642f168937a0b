import { StackActions, useNavigation } from "@react-navigation/native";
import { toast } from "@/ui/toast";

/** Closes the screens of a group that the person is no longer in, and says why. */
export function useExit(): (words: string) => void {
  const navigation = useNavigation();
  return (words) => {
    toast(words);
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Groups" }));
  };
}

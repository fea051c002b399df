import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentPropsWithRef, type ComponentType } from 'react';
import { TextInput } from 'react-native';
import { InSheetContext } from './layers';

type Props = ComponentPropsWithRef<typeof TextInput>;

// Its ref is React Native's TextInput, though it is typed as gesture-handler's.
const SheetInput = BottomSheetTextInput as ComponentType<Props>;

/** A sheet rises above the keyboard only for its own kind of input. */
export function Input(props: Props) {
  return use(InSheetContext) ? <SheetInput {...props} /> : <TextInput {...props} />;
}

import {useContext, type ReactElement, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {SheetContext} from './SheetContext';

export type NativeInputProps = TextInputProps & {ref?: Ref<TextInput>};

function SheetInput(props: NativeInputProps): ReactElement {
  const {SheetTextInput} = useDevice();
  return <SheetTextInput {...props} />;
}

/** A sheet rises above the keyboard only for its library's own input, which takes styles and no classes. */
export function NativeInput(
  props: Omit<NativeInputProps, 'className'>,
): ReactElement {
  return useContext(SheetContext) ? (
    <SheetInput {...props} />
  ) : (
    <TextInput {...props} />
  );
}

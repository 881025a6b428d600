import {
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useDevice} from '../device/DeviceContext';
import {useColorSchemeName, useThemeColors} from '../hooks/useThemeColors';
import {getFieldBorderClass} from './internal/FieldFrame';
import {SheetContext} from './internal/SheetContext';

type NativeInputProps = TextInputProps & {ref?: Ref<TextInput>};

export interface InputProps extends NativeInputProps {
  /** The accessible name. */
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

// SheetTextInput is not registered with NativeWind, so it takes styles instead of classes.
const inputStyles = StyleSheet.create({
  base: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: 'Onest-Regular',
    fontSize: 16,
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
});

function SheetInput(props: NativeInputProps): ReactElement {
  const {SheetTextInput} = useDevice();
  return <SheetTextInput {...props} />;
}

/** A bordered text input without a visible label. Forms use `TextField`. */
export function Input({
  label,
  error,
  leading,
  trailing,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const scheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput: ComponentType<NativeInputProps> = useContext(SheetContext)
    ? SheetInput
    : TextInput;

  return (
    <View
      className={twMerge(
        'flex-row items-center gap-2.5 rounded-2xl border px-4',
        getFieldBorderClass(isFocused, error),
        className,
      )}>
      {leading}
      <NativeInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.violet}
        style={[
          inputStyles.base,
          props.multiline && inputStyles.multiline,
          {color: colors.primary},
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

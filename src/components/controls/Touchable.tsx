import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** iOS has no trait for `tab`, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of every control: a button by default, dimmed while pressed. */
export function Touchable({style, ...pressableProps}: Props) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
});

import type {Language} from '@permea/domain';
import {createContext, use} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {useLanguage} from '../../store/settingsStore';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/theme';
import {
  getTextStyle,
  MAX_FONT_SCALE,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';

/** The default `maxFontSizeMultiplier` of the text inside it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Selects the font and the line height. Defaults to the app's language. */
  language?: Language;
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  language,
  style,
  ...textProps
}: Props) {
  const {colors} = useTheme();
  const appLanguage = useLanguage();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        getTextStyle(variant, language ?? appLanguage, weight),
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {AppText} from '../../components/display/AppText';
import {ListCard} from '../../components/display/Card';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';

const PROBLEMS = ['leak', 'noWater', 'overflow'] as const;
const STEP_NUMBERS = [1, 2, 3] as const;

/** The steps ship with the app, so they need no connection, cache or session. */
export function SafetySteps() {
  const {t} = useTranslation();
  const [problem, setProblem] = useState<(typeof PROBLEMS)[number]>('leak');

  return (
    <>
      <SegmentedControl
        options={PROBLEMS.map(value => ({
          value,
          label: t(`support.urgent.problems.${value}.label`),
        }))}
        selectedValue={problem}
        onSelect={setProblem}
      />
      <ListCard>
        {STEP_NUMBERS.map(stepNumber => (
          <StepRow
            key={stepNumber}
            stepNumber={stepNumber}
            title={t(`support.urgent.problems.${problem}.step${stepNumber}.title`)}
            detail={t(`support.urgent.problems.${problem}.step${stepNumber}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}

type StepRowProps = {stepNumber: number; title: string; detail: string};

function StepRow({stepNumber, title, detail}: StepRowProps) {
  const {colors} = useTheme();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.badge, {backgroundColor: colors.primaryContainer}]}>
        <AppText weight={600} color="primary" allowFontScaling={false}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText color="textMuted">{detail}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: {flex: 1},
});

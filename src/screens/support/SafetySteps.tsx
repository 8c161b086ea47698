import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {ListCard} from '../../components/display/Card';
import {Icon} from '../../components/display/Icon';
import {ListRow} from '../../components/display/ListRow';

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
          <ListRow
            key={stepNumber}
            leading={<Icon name={`numeric-${stepNumber}-circle`} size={34} color="primary" />}
            title={t(`support.urgent.problems.${problem}.step${stepNumber}.title`)}
            subtitle={t(`support.urgent.problems.${problem}.step${stepNumber}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}

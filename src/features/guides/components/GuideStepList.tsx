import { type ReactElement, useDeferredValue } from 'react';

import type { FacilityKind } from '@/lib/facilityKind';

import { GuideStepItem } from './GuideStepItem';
import { GUIDE_STEPS } from '../content/steps';

const INITIAL_STEP_COUNT = 2;

export function GuideStepList({ kind }: { kind: FacilityKind }): ReactElement {
  const steps = GUIDE_STEPS[kind];
  // A scene is about 90 native views, so the steps below the viewport mount in a deferred render.
  const renderedStepCount = useDeferredValue<number>(steps.length, INITIAL_STEP_COUNT);
  return (
    <>
      {steps.slice(0, renderedStepCount).map((step, index) => (
        <GuideStepItem
          key={step.id}
          kind={kind}
          step={step}
          stepNumber={index + 1}
          stepCount={steps.length}
        />
      ))}
    </>
  );
}

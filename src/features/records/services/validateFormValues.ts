import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { springChartSchema } from '@/features/springChart';
import { getToday } from '@/shared/utils/calendarDate';

import { entryInputSchema, visitRecordSchema } from '../schema';
import type { RecordFormValues } from '../types';
import { fromFormValues } from './formValues';

const NUMBER_SCHEMAS: Record<string, z.ZodNullable<z.ZodNumber>> = {
  priceYen: visitRecordSchema.shape.priceYen,
  saunaTempC: visitRecordSchema.shape.saunaTempC,
  coldBathTempC: visitRecordSchema.shape.coldBathTempC,
  'springChart.ph': springChartSchema.shape.ph,
  'springChart.sourceTempC': springChartSchema.shape.sourceTempC,
  'springChart.flowLpm': springChartSchema.shape.flowLpm,
};

/** Returns a message for each invalid field, by its dotted name in the form. */
export function validateFormValues(
  values: RecordFormValues,
  initialVisitedAt: string,
  t: TFunction,
): Map<string, string> {
  const messages = new Map<string, string>();

  // An unchanged date may be ahead of today, when it was entered in an earlier time zone.
  if (values.visitedAt !== initialVisitedAt && values.visitedAt > getToday()) {
    messages.set('visitedAt', t('validation.futureDate'));
  }
  for (const issue of entryInputSchema.safeParse(fromFormValues(values)).error?.issues ?? []) {
    const fieldName = issue.path.filter((segment) => segment !== 'record').join('.');
    if (!messages.has(fieldName)) messages.set(fieldName, describeIssue(issue, fieldName, t));
  }
  return messages;
}

function describeIssue(issue: z.core.$ZodIssue, fieldName: string, t: TFunction): string {
  const numberSchema = NUMBER_SCHEMAS[fieldName]?.unwrap();
  if (numberSchema === undefined) {
    return issue.code === 'too_big'
      ? t('validation.tooLong', { max: Number(issue.maximum) })
      : t('validation.required');
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('validation.integer');

  const { minValue: min, maxValue: max } = numberSchema;
  return Number.isFinite(max)
    ? t('validation.range', { min, max })
    : t('validation.minimum', { min });
}

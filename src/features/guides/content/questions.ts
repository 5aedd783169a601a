/** `id` is a key under `guides.questions.texts`; `answerIds` are the replies that staff can point to. */
export const STAFF_QUESTIONS = [
  { id: 'dayUse', answerIds: ['yes', 'no', 'bookingRequired'] },
  { id: 'tattoo', answerIds: ['yes', 'no', 'coveredOnly', 'privateBathOnly'] },
  { id: 'coveredTattoo', answerIds: ['yes', 'no', 'privateBathOnly'] },
  { id: 'privateBath', answerIds: ['yes', 'no', 'bookingRequired', 'extraFee'] },
  { id: 'towel', answerIds: ['yes', 'no', 'extraFee', 'soldHere'] },
  { id: 'soap', answerIds: ['yes', 'no', 'soldHere'] },
  { id: 'cardPayment', answerIds: ['yes', 'cashOnly'] },
  { id: 'unwell', answerIds: [] },
] as const;

export type StaffQuestion = (typeof STAFF_QUESTIONS)[number];

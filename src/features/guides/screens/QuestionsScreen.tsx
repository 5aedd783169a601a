import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, ScrollScreen } from '@/shared/components';

import { QuestionModal } from '../components/QuestionModal';
import { STAFF_QUESTIONS, type StaffQuestion } from '../content/questions';

export function QuestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedQuestion, setSelectedQuestion] = useState<StaffQuestion | null>(null);
  return (
    <>
      <Stack.Screen options={{ title: t('guides.questions.title') }} />
      <ScrollScreen>
        <Notice message={t('guides.questions.instructions')} />
        {STAFF_QUESTIONS.map((question) => (
          <ListRow
            key={question.id}
            // The Japanese has a line break after each phrase, which only the large view needs.
            title={t(`guides.questions.texts.${question.id}`).replaceAll('\n', '')}
            onPress={() => setSelectedQuestion(question)}
          />
        ))}
      </ScrollScreen>
      {selectedQuestion !== null && (
        <QuestionModal question={selectedQuestion} onClose={() => setSelectedQuestion(null)} />
      )}
    </>
  );
}

import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { AppText, FullScreenModal, ScrollScreen } from '@/shared/components';
import { useLanguage } from '@/shared/i18n';
import { createThemedStyles, spacing, type typography } from '@/shared/theme';

import type { StaffQuestion } from '../content/questions';

interface QuestionModalProps {
  question: StaffQuestion;
  onClose: () => void;
}

export function QuestionModal({ question, onClose }: QuestionModalProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FullScreenModal
      title={t('guides.questions.cardTitle')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <ScrollScreen>
        <View style={styles.question}>
          <BilingualText
            textKey={`guides.questions.texts.${question.id}`}
            variant="largeTitle"
            style={styles.questionText}
          />
        </View>
        {question.answerIds.length > 0 && (
          <View style={styles.answerPrompt}>
            <BilingualText textKey="guides.questions.answerPrompt" variant="bodyStrong" />
          </View>
        )}
        {question.answerIds.map((answerId) => (
          <View key={answerId} style={styles.answer}>
            <BilingualText textKey={`guides.questions.answers.${answerId}`} variant="title" />
          </View>
        ))}
      </ScrollScreen>
    </FullScreenModal>
  );
}

interface BilingualTextProps {
  textKey: Extract<ParseKeys, `guides.questions.${string}`>;
  variant: keyof typeof typography;
  style?: TextStyle;
}

/** The Japanese text of `textKey`, followed by its translation unless the app is in Japanese. */
function BilingualText({ textKey, variant, style }: BilingualTextProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <AppText variant={variant} accessibilityLanguage="ja" style={style}>
        {t(textKey, { lng: 'ja' })}
      </AppText>
      {language !== 'ja' && <AppText color="textSecondary">{t(textKey)}</AppText>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  // The longest phrase, eight characters, fits a 320 pt screen.
  questionText: { fontSize: 35, lineHeight: 52 },
  answerPrompt: { paddingBottom: spacing.md },
  answer: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));

import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ALL_ROWS, findAnswer, type Answers, type Question } from '../../../domain/import/questions';
import { ATTEMPT_GROUPS } from '../../../domain/import/readTotals';
import { createStyles } from '../../hooks/createStyles';
import { describeQuestion } from '../../utils/importText';
import { AppText, Card, SegmentedControl, SelectField, type SelectOption } from '../ui';
import { TransferSection } from './TransferSection';

/** A wrongly assigned column can raise a question for every row, so later ones appear as earlier ones are answered. */
const MAX_VISIBLE_OPEN_QUESTIONS = 10;

function createOptions(t: TFunction<['transfer', 'games']>, question: Question): SelectOption<string>[] {
  switch (question.kind) {
    case 'player':
    case 'ownTeam':
      return question.options.map((value) => ({ value, label: value === ALL_ROWS ? t('answer.allRows') : value }));
    case 'competition':
      return question.options.map((value) => ({ value, label: t(`games:competition.${value}`) }));
    case 'venue':
      return question.options.map((value) => ({ value, label: t(`games:venue.${value}`) }));
    case 'shotAttempts':
    case 'passAttempts':
    case 'dribbleAttempts':
      return question.options.map((value) => ({
        value,
        label: value === 'ignore' ? t('answer.ignore') : t(`games:actionTotal.${ATTEMPT_GROUPS[question.kind][value]}`),
      }));
    default:
      return question.options.map((value) => ({ value, label: t(`answer.${value}`) }));
  }
}

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation(['transfer', 'games']);
  const styles = useStyles();
  const label = describeQuestion(t, question);
  const selection = { options: createOptions(t, question), value: answer ?? '', onChange: onAnswer };
  return (
    <Card accent={answer === undefined ? 'warning' : 'primary'} style={styles.card}>
      <AppText variant="bodyStrong">{label}</AppText>
      {question.kind === 'player' || question.kind === 'ownTeam' ? (
        <SelectField label={t('questions.nameField')} {...selection} />
      ) : (
        <SegmentedControl hideLabel label={label} {...selection} />
      )}
    </Card>
  );
}

interface QuestionListProps {
  questions: readonly Question[];
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export function QuestionList({ questions, answers, onChange }: QuestionListProps): ReactElement | null {
  const { t } = useTranslation('transfer');
  if (questions.length === 0) return null;

  const firstOpenIndex = questions.findIndex((question) => findAnswer(question, answers) === undefined);
  const visibleQuestions =
    firstOpenIndex < 0 ? questions : questions.slice(0, firstOpenIndex + MAX_VISIBLE_OPEN_QUESTIONS);
  return (
    <TransferSection title={t('questions.title')}>
      {visibleQuestions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={findAnswer(question, answers)}
          onAnswer={(answer) => onChange({ ...answers, [question.id]: answer })}
        />
      ))}
    </TransferSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
}));

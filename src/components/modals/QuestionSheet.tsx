import { useAtomValue } from 'jotai';
import { ActionButton } from '@/components/forms/ActionButton';
import { Text } from '@/components/layout/Text';
import { questionAtom } from '@/store/atoms/prompts';
import { Sheet } from './Sheet';

export function QuestionSheet() {
  const question = useAtomValue(questionAtom);
  if (!question) return null;
  const { title, message, answers, cancelLabel = 'Cancel', reply } = question;
  return (
    <Sheet title={title} onClose={() => reply(null)}>
      <Text tone="quiet">{message}</Text>
      {answers.map(({ value, label, danger }, index) => (
        <ActionButton
          key={value}
          label={label}
          danger={danger}
          kind={index === 0 && !danger ? 'solid' : 'outline'}
          onPress={() => reply(value)}
        />
      ))}
      <ActionButton
        kind="plain"
        label={cancelLabel}
        onPress={() => reply(null)}
      />
    </Sheet>
  );
}

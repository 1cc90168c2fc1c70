import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { useCreateNote } from '@/hooks/activity/use-activity';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { noteFormSchema } from '@/lib/activity';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function NoteScreen() {
  const leaveScreen = useLeaveScreen();
  const createNote = useCreateNote();
  const form = useForm({ resolver: zodResolver(noteFormSchema), defaultValues: { note: '' } });
  const submitForm = useFormSubmit(form, async (values) => {
    await createNote(values);
    showToast(t('activity.note.added'));
    leaveScreen();
  });

  return (
    <FormScreen
      title={t('activity.note.title')}
      control={form.control}
      submitLabel={t('activity.note.submit')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          multiline
          autoFocus
          control={form.control}
          name="note"
          label={t('activity.note.label')}
          placeholder={t('activity.note.placeholder')}
          hint={t('activity.note.hint')}
          className="min-h-36"
        />
      </Section>
    </FormScreen>
  );
}

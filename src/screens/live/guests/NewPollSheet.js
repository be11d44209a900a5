import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_POLL_QUESTION_LENGTH } from '../../../../functions/shared/limits';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { TextField } from '../../../components/TextField';
import { useLiveStore } from '../../../contexts/StoresContext';
import { padOptions, pollSchema } from '../../../domain/guests/polls';
import { useForm } from '../../../hooks/useForm';
import { PollOptionFields } from './PollOptionFields';
import { useGuestAccess } from './useGuestAccess';
import { useGuestActions } from './useGuestActions';

export function NewPollSheet({ closeSheet }) {
  const { t } = useTranslation();
  const { isConnected } = useGuestAccess();
  const { createPoll } = useGuestActions();
  const isWindowOpen = useLiveStore((state) => state.liveSession?.guestOpen);
  const [initialValues] = useState({
    question: t('guests.poll.defaultQuestion'),
    options: padOptions([]),
  });
  const form = useForm({
    initialValues,
    schema: pollSchema,
    errorMessages: {
      question: t('common.requiredLength', { maxLength: MAX_POLL_QUESTION_LENGTH }),
      options: t('guests.poll.optionErrors.required'),
    },
    onSubmit: async (poll) => {
      await createPoll(poll);
      closeSheet();
    },
  });

  return (
    <Sheet
      title={t('guests.poll.create')}
      subtitle={!isWindowOpen && t('guests.poll.windowClosed')}
      hasUnsavedInput={form.values !== initialValues}
      footer={
        <>
          {!isConnected && <Banner tone="warning" message={t('guests.poll.offline')} />}
          {form.submitError && <Banner tone="error" message={form.submitError} />}
          <SheetActions
            submitLabel={t('guests.poll.start')}
            isSubmitting={form.isSubmitting}
            isSubmitDisabled={!isConnected}
            onSubmit={form.submitForm}
            onCancel={closeSheet}
          />
        </>
      }
    >
      <TextField
        selectTextOnFocus
        label={t('guests.poll.question')}
        {...form.getFieldProps('question')}
      />
      <PollOptionFields
        options={form.values.options}
        areErrorsShown={Boolean(form.getFieldProps('options').error)}
        onChange={(options) => form.setValue('options', options)}
      />
    </Sheet>
  );
}

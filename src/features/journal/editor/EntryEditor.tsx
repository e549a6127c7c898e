import { MAX_JOURNAL_BODY_LENGTH } from '@midpath/core';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StackScreen } from '@/components/layout';
import { MergedTextNotice } from '@/components/states';
import { Button, Card, HStack, IconButton, Notice } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { BringToSessionButton } from '@/features/topics';
import { useLifecycle, useRefresh } from '@/hooks';
import { useServices } from '@/services';
import type { RichTextEditorHandle } from '@/services/editor/RichTextEditor';
import { spacing, useIsLargeText } from '@/theme';
import { getEntryName } from '../getEntryName';
import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryDetails } from './EntryDetails';
import { FormatToolbar } from './FormatToolbar';
import { KeyboardPaddedView } from './KeyboardPaddedView';
import { TitleField } from './TitleField';
import { UnsavedEntryGuard } from './UnsavedEntryGuard';
import { useEntryForm, type EntryFormOptions } from './useEntryForm';

const COLLECTIONS = ['journalEntries', 'sessionTopics'] as const;
const MIN_HEIGHT_FOR_DETAILS_AND_KEYBOARD = 700;

export function EntryEditor(options: EntryFormOptions): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const { RichTextEditor } = useServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height: windowHeight } = useWindowDimensions();
  const isSpaceLimited = useIsLargeText() || windowHeight < MIN_HEIGHT_FOR_DETAILS_AND_KEYBOARD;
  const areDetailsVisible = !(isKeyboardVisible && isSpaceLimited);
  const form = useEntryForm(options);
  const { control, savedEntry } = form;
  const body = useController({ control, name: 'body' });
  const bodyLength = body.field.value.length;
  const date = useWatch({ control, name: 'date' });
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [activeFormats, setActiveFormats] = useState<readonly unknown[]>([]);
  const { isUnsaved: hasWriteFailed } = options.storedDraft;
  const isBlankSubmission =
    body.formState.isSubmitted && body.fieldState.error?.type === 'notBlank';

  function dismissKeyboard(): void {
    editorRef.current?.dismissKeyboard();
  }

  useRefresh(COLLECTIONS);
  // The keyboard would otherwise stay above the lock screen.
  useLifecycle((state) => state === 'background' && dismissKeyboard());

  return (
    <StackScreen
      isScrollable={false}
      actions={
        <>
          {isKeyboardVisible && (
            <IconButton
              icon="chevron-down"
              label={t('editor.hideKeyboard')}
              onPress={dismissKeyboard}
            />
          )}
          {savedEntry && <DeleteEntryButton onDelete={form.deleteEntry} />}
        </>
      }
    >
      <KeyboardPaddedView>
        {areDetailsVisible && <EntryDetails control={control} onOpenSheet={dismissKeyboard} />}
        {!isKeyboardVisible && (
          <MergedTextNotice collection="journalEntries" id={options.entryId} />
        )}
        <Card style={{ flex: 1, gap: 0, padding: 0 }}>
          <TitleField control={control} />
          <RichTextEditor
            ref={editorRef}
            label={t('editor.body')}
            placeholder={t('editor.bodyPlaceholder')}
            html={body.field.value}
            // The keyboard must not hide who can see the entry before the user has read it.
            autoFocus={!savedEntry && !isSpaceLimited}
            onChangeHtml={body.field.onChange}
            onChangeFormats={setActiveFormats}
          />
        </Card>
        {isBlankSubmission && <Notice message={t('editor.blank')} />}
        {bodyLength > MAX_JOURNAL_BODY_LENGTH && (
          <Notice
            tone="danger"
            message={t('editor.bodyTooLong', {
              length: bodyLength,
              limit: MAX_JOURNAL_BODY_LENGTH,
            })}
          />
        )}
        {hasWriteFailed && <Notice tone="danger" message={t('editor.draftNotStored')} />}
        {savedEntry && !isKeyboardVisible && (
          <BringToSessionButton
            variant="card"
            text={getEntryName(savedEntry)}
            sourceDate={savedEntry.date}
            journalEntryId={savedEntry.id}
          />
        )}
        {areDetailsVisible && (
          <SharedWithNotice scope="journal" date={date} entryId={savedEntry?.id} />
        )}
        <HStack justify="space-between" gap="sm">
          <FormatToolbar
            activeFormats={activeFormats}
            onToggle={(format) => editorRef.current?.toggleFormat(format)}
          />
          <Button
            isCompact
            label={t('common:save')}
            style={{ paddingHorizontal: spacing.xl }}
            onPress={() => form.saveEntry()}
          />
        </HStack>
      </KeyboardPaddedView>
      <UnsavedEntryGuard form={form} canKeepDraft={!hasWriteFailed} onOpen={dismissKeyboard} />
    </StackScreen>
  );
}

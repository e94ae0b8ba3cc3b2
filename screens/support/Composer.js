import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Input } from '../../components/fields/Input';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { messageSchema } from '../../functions/shared/support.js';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';
import { useSubmit } from '../../src/hooks/useSubmit';
import { UPLOAD_PATIENCE_MS } from '../../src/hooks/useUpload';
import { AttachedImage, useAttachment } from './attachments';

export function Composer({ thread: { id: threadId, memberId }, send, onSent }) {
  const [draft, setDraft] = useState('');
  const [image, setImage] = useState(null);
  const [problem, setProblem] = useState(null);
  const attachment = useAttachment(memberId);

  const { submit, isBusy, delivery } = useSubmit(
    async ({ text }, requestId, unlessDiscarded) =>
      send({ requestId, threadId, text, imageKey: await attachment.store(image, unlessDiscarded) }),
    {
      patienceMs: image ? UPLOAD_PATIENCE_MS : undefined,
      onDone() {
        // What was typed or attached while this one was on its way stays.
        setDraft((latest) => (latest.startsWith(draft) ? latest.slice(draft.length).trimStart() : latest));
        setImage((latest) => (latest === image ? null : latest));
        onSent();
      },
    },
  );
  useLeaveGuard(Boolean(draft.trim() || image), delivery);

  function checkAndSubmit() {
    const { data, error } = messageSchema.safeParse({ text: draft });
    if (error) setProblem(draft.trim() ? error.issues[0].message : t('support.noMessage'));
    else submit(data);
  }

  function type(text) {
    setDraft(text);
    setProblem(null);
  }

  return (
    <>
      {problem && <Notice icon="alert-circle-outline" message={problem} />}
      {image && <AttachedImage image={image} onRemove={() => setImage(null)} />}
      <View style={styles.line}>
        <IconButton icon="image-outline" label={t('support.image.attach')} onPress={() => attachment.pick(setImage)} />
        <View style={styles.box}>
          <Input
            label={t('support.message')}
            hidesLabel
            placeholder={t('support.message')}
            kind="note"
            scrollEnabled
            value={draft}
            onChangeText={type}
            style={styles.draft}
          />
        </View>
        <Button variant="primary" label={t('common.send')} onPress={checkAndSubmit} isBusy={isBusy} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -space.sm },
  box: { flex: 1, marginRight: space.sm },
  // A phone grows the box with its text; a browser needs fieldSizing for that.
  draft: { minHeight: 46, maxHeight: 120, fieldSizing: 'content' },
});

import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {Callout} from '../../controls/Callout.js';
import {Loaded} from '../../controls/Loaded.js';
import {Page} from '../../controls/Page.js';
import {PageScroll} from '../../controls/PageScroll.js';
import {PillButton} from '../../controls/PillButton.js';
import {useStored} from '../../controls/UseStored.js';
import {importWording as wording} from '../../controls/wording/TransferWording.js';
import {BatchButton} from '../BatchButton.js';
import {LIST_TOPICS} from '../Shortlist.js';
import {TextArea} from '../TextArea.js';
import {useAfterPause} from '../UseAfterPause.js';
import {changesNote, IMPORT_LIMIT, planImport, previewImport} from './ImportPlan.js';
import {ImportPreview} from './ImportPreview.js';

// A phone lays out the whole of a box's text at each change.
const LONGEST_SHOWN = 20000;

function PasteBox({text, onChangeText}) {
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = text.length > IMPORT_LIMIT;
  return text.length > LONGEST_SHOWN ? (
    <Callout
      testID="import-long"
      tone={isTooLong ? 'error' : 'secondary'}
      text={isTooLong ? wording.tooLong(IMPORT_LIMIT) : wording.pasted(text.length)}>
      <PillButton testID="import-clear" label={wording.clear} outlined onPress={() => onChangeText('')} />
    </Callout>
  ) : (
    <TextArea
      testID="import-box"
      aria-label={wording.boxLabel}
      placeholder={wording.placeholder}
      value={text}
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      autoComplete="off"
      isFocused={isFocused}
      style={styles.box}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

export function ImportScreen() {
  const [text, setText] = useState('');
  const [pasted] = useAfterPause(text);
  const load = useCallback(
    async (db) =>
      pasted.length <= IMPORT_LIMIT && pasted.trim()
        ? {text: pasted, ...(await db.read((reader) => previewImport(reader, pasted)))}
        : null,
    [pasted],
  );
  const preview = useStored(load, LIST_TOPICS);
  // Only what has been previewed can be imported.
  const items = preview.data?.text === text ? preview.data.items : [];
  const counts = {added: items.filter(({saved}) => !saved).length, renoted: items.filter(changesNote).length};

  return (
    <Page testID="import-screen" title={wording.title}>
      <PageScroll onScrollBeginDrag={Keyboard.dismiss}>
        <AppText>{wording.instruction}</AppText>
        <PasteBox text={text} onChangeText={setText} />
        <Loaded stored={preview}>{(found) => (found ? <ImportPreview preview={found} /> : null)}</Loaded>
      </PageScroll>
      <BatchButton
        action="import"
        plan={counts.added + counts.renoted > 0 ? planImport(text) : null}
        label={wording.confirm({...counts, lossy: items.filter(({noteLoss}) => noteLoss).length})}
      />
    </Page>
  );
}

const styles = StyleSheet.create({box: {minHeight: 96, maxHeight: 120}});

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {PillButton} from '../controls/PillButton.js';
import {space} from '../controls/Theme.js';
import {useKeptInView} from '../controls/UseKeptInView.js';
import {useSpoken} from '../controls/UseSpoken.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {NoteInput} from './NoteInput.js';
import {countCharacters, NOTE_LIMIT} from './NoteText.js';
import {useShortlist, useWatched} from './UseShortlist.js';

const STATE_TONES = {saved: 'done', failed: 'error', removed: 'warning'};

function Footer({state, stateLabel, length}) {
  return (
    <View style={styles.footer}>
      <AppText variant="small" tone="accent" bold>
        {favoritesWording.note}
      </AppText>
      <AppText
        testID="note-state"
        role="status"
        variant="small"
        tone={STATE_TONES[state] ?? 'secondary'}
        style={styles.state}>
        {stateLabel}
      </AppText>
      <AppText testID="note-counter" variant="small" tone={length < NOTE_LIMIT ? 'secondary' : 'warning'}>
        {favoritesWording.counter(length, NOTE_LIMIT)}
      </AppText>
    </View>
  );
}

export function NoteBox({row}) {
  const shortlist = useShortlist();
  const text = useWatched(shortlist.noteOf, row.code);
  const state = useWatched(shortlist.noteStateOf, row.code);
  const failure = useWatched(shortlist.failureOf, row.code);
  const [isFocused, setIsFocused] = useState(false);
  const [lastEdit, setLastEdit] = useState(null);
  const keptInView = useKeptInView(isFocused);

  const isShortened = lastEdit?.isShortened && lastEdit.text === text;
  const stateLabel = favoritesWording.noteStates[state];
  const save = () => shortlist.saveNote(row.code);

  useSpoken(isShortened ? favoritesWording.shortened(NOTE_LIMIT) : null);
  useSpoken(lastEdit && !isShortened && state === 'saved' ? stateLabel : null);

  function edit(edited, selection) {
    const fitted = shortlist.editNote(row, edited, selection);
    setLastEdit(fitted);
    return fitted;
  }

  function leave() {
    setIsFocused(false);
    save();
  }

  return (
    <View {...keptInView} style={styles.lines}>
      <NoteInput
        testID="note-box"
        aria-label={favoritesWording.noteOn(row)}
        readOnly={text === undefined}
        value={text ?? ''}
        placeholder={favoritesWording.notePlaceholder}
        isFocused={isFocused}
        onEdit={edit}
        onFocus={() => setIsFocused(true)}
        onBlur={leave}
      />
      {text || lastEdit ? <Footer state={state} stateLabel={stateLabel} length={countCharacters(text)} /> : null}
      {isShortened ? (
        <Callout testID="note-shortened" role="alert" tone="warning" text={favoritesWording.shortened(NOTE_LIMIT)} />
      ) : null}
      {failure ? (
        <Callout testID="note-failure" tone="error" text={commonWording.cause(failure)}>
          <PillButton testID="note-retry" label={commonWording.tryAgain} outlined onPress={save} />
        </Callout>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {gap: space.xs},
  footer: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m},
  state: {flexGrow: 1, flexShrink: 1},
});

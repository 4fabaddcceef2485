import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {PillButton} from '../controls/PillButton.js';
import {colors, OUTLINE_WIDTH, radii, space, textSize} from '../controls/Theme.js';
import {useKeptInView} from '../controls/UseKeptInView.js';
import {useSpoken} from '../controls/UseSpoken.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {growingInputStyle} from '../platform/GrowingInput';
import {countCharacters, NOTE_LIMIT} from './NoteText.js';
import {useShortlist, useWatched} from './UseShortlist.js';

const STATE_TONES = {saved: 'done', failed: 'error', removed: 'warning'};

export function NoteBox({row}) {
  const shortlist = useShortlist();
  const text = useWatched(row.code, shortlist.noteOf);
  const state = useWatched(row.code, shortlist.noteStateOf);
  const failure = useWatched(row.code, shortlist.failureOf);
  const [isFocused, setIsFocused] = useState(false);
  const [lastEdit, setLastEdit] = useState(null);
  const keptInView = useKeptInView(isFocused);

  const length = countCharacters(text ?? '');
  const isShortened = lastEdit?.isShortened && lastEdit.text === text;
  const stateLabel = text || lastEdit ? favoritesWording.noteStates[state] : null;
  const save = () => shortlist.saveNote(row.code);

  useSpoken(isShortened ? favoritesWording.shortened(NOTE_LIMIT) : null);
  useSpoken(lastEdit && !isShortened && state === 'saved' ? stateLabel : null);

  function leave() {
    setIsFocused(false);
    save();
  }

  return (
    <View {...keptInView} style={styles.lines}>
      <TextInput
        testID="note-box"
        aria-label={favoritesWording.noteOn(row)}
        multiline
        readOnly={text === undefined}
        value={text ?? ''}
        placeholder={favoritesWording.notePlaceholder}
        placeholderTextColor={colors.secondary}
        style={[styles.box, isFocused && styles.focused]}
        onChangeText={(edited) => setLastEdit(shortlist.editNote(row, edited))}
        onFocus={() => setIsFocused(true)}
        onBlur={leave}
      />
      <View style={styles.footer}>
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
  box: {
    ...textSize(16),
    ...growingInputStyle,
    minHeight: 72,
    // What a small phone has left between its header and its keyboard.
    maxHeight: 160,
    paddingHorizontal: space.m,
    paddingTop: space.m,
    paddingBottom: space.m,
    textAlignVertical: 'top',
    color: colors.text,
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.inputOutline,
  },
  focused: {borderColor: colors.accent, outlineColor: colors.accent},
  footer: {flexDirection: 'row', gap: space.m},
  state: {flex: 1},
});

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {Callout} from '../../controls/Callout.js';
import {Fold} from '../../controls/Fold.js';
import {InCodeFont} from '../../controls/InCodeFont.js';
import {PillButton} from '../../controls/PillButton.js';
import {colors, space} from '../../controls/Theme.js';
import {useSpoken} from '../../controls/UseSpoken.js';
import {importWording as wording} from '../../controls/wording/TransferWording.js';
import {NotePreview} from '../list/NotePreview.js';
import {NOTE_LIMIT} from '../NoteText.js';
import {changesNote} from './ImportPlan.js';

const LINES_AT_A_TIME = 20;
const LONGEST_QUOTE = 200;

const isRetired = ({row}) => row.mark === 'missing' || row.mark === 'split';

function CodeLine({row, note}) {
  return (
    <View>
      <AppText>
        <InCodeFont text={row.displayCode} /> {row.longDesc}
      </AppText>
      <NotePreview note={note} />
    </View>
  );
}

function UnreadableLine({text, why}) {
  return (
    <View>
      <AppText numberOfLines={2}>{text.slice(0, LONGEST_QUOTE)}</AppText>
      <AppText variant="small" tone="secondary">
        {wording.why[why]}
      </AppText>
    </View>
  );
}

function Group({name, lines, tone = 'accent', Line = CodeLine}) {
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  const {title, outcome} = wording.groups[name];
  const header = (
    <>
      <AppText bold tone={tone}>
        {title(lines.length)}
      </AppText>
      <AppText variant="small">{outcome(NOTE_LIMIT)}</AppText>
    </>
  );
  return (
    <Fold testID={`import-${name}`} header={header} startsOpen={false} style={styles.group}>
      {lines.slice(0, shown).map((line, index) => (
        <Line key={index} {...line} />
      ))}
      {lines.length > shown ? (
        <PillButton label={wording.showMore} outlined onPress={() => setShown(shown + 5 * LINES_AT_A_TIME)} />
      ) : null}
    </Fold>
  );
}

/** What `previewImport` found, with whatever would be left out at the top. */
export function ImportPreview({preview}) {
  const {items, unreadable} = preview;
  const groups = [
    {name: 'cut', tone: 'error', lines: items.filter(({noteLoss}) => noteLoss === 'cut')},
    {name: 'noRoom', tone: 'error', lines: items.filter(({noteLoss}) => noteLoss === 'noRoom')},
    {name: 'unreadable', tone: 'error', lines: unreadable, Line: UnreadableLine},
    {name: 'new', lines: items.filter((item) => !item.saved && !isRetired(item))},
    {name: 'retired', tone: 'warning', lines: items.filter((item) => !item.saved && isRetired(item))},
    {name: 'renoted', lines: items.filter(changesNote)},
    {name: 'saved', lines: items.filter((item) => item.saved && !changesNote(item))},
  ].filter(({lines}) => lines.length > 0);
  const remarks = wording.remarks(preview);
  useSpoken(groups.map(({name, lines}) => wording.groups[name].title(lines.length)).join(', '));

  return (
    <View testID="import-preview" role="status">
      {groups.map((group) => (
        <Group key={group.name} {...group} />
      ))}
      {remarks ? <Callout testID="import-remarks" text={remarks} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {paddingVertical: space.s, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
});

import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {dotted} from '../../codes/CodeText.js';
import {AppText} from '../../controls/AppText.js';
import {Badge} from '../../controls/Badge.js';
import {Callout} from '../../controls/Callout.js';
import {CodeRow} from '../../controls/CodeRow.js';
import {EmptyState} from '../../controls/EmptyState.js';
import {Heading} from '../../controls/Heading.js';
import {Icon} from '../../controls/Icon.js';
import {IconButton} from '../../controls/IconButton.js';
import {Loaded} from '../../controls/Loaded.js';
import {Page} from '../../controls/Page.js';
import {pressOnKey} from '../../controls/PressOnKey.js';
import {scrollContent, space} from '../../controls/Theme.js';
import {usePush} from '../../controls/UsePush.js';
import {useStored} from '../../controls/UseStored.js';
import {attentionWording as wording} from '../../controls/wording/AttentionWording.js';
import {BatchButton} from '../BatchButton.js';
import {codesOf, readFavorites} from '../FavoriteQueries.js';
import {NotePreview} from '../list/NotePreview.js';
import {useShortlist, useWatched} from '../UseShortlist.js';
import {readCandidates} from './Candidates.js';
import {planReplacement} from './Replacement.js';

async function readPage(db, code) {
  const [favorite] = await db.read((reader) => readFavorites(reader, [code]));
  return favorite?.mark ? {favorite, ...(await readCandidates(db, favorite))} : null;
}

function Candidate({row, isChosen, onPress}) {
  const push = usePush();
  const isSaved = useWatched(useShortlist().isStarred, row.code);
  const details = (
    <IconButton
      testID={`details-${row.code}`}
      icon="info"
      label={wording.details(row)}
      onPress={() => push('codeDetail', {code: row.code})}
    />
  );
  return (
    <CodeRow
      testID={`choose-${row.code}`}
      row={row}
      aria-checked={isChosen}
      leading={<Icon name={isChosen ? 'boxChecked' : 'box'} />}
      accessory={details}
      {...pressOnKey({role: 'checkbox', onPress})}>
      {isSaved ? <Badge icon="star" label={wording.alreadySaved} /> : null}
    </CodeRow>
  );
}

function Choice({favorite, rows, source}) {
  const [ticked, setTicked] = useState(rows.length === 1 && source !== 'guessed' ? codesOf(rows) : []);
  const note = useWatched(useShortlist().noteOf, favorite.code) ?? favorite.note;
  const chosen = codesOf(rows).filter((code) => ticked.includes(code));
  const toggle = (code) =>
    setTicked(ticked.includes(code) ? ticked.filter((other) => other !== code) : [...ticked, code]);
  const {heading, caution} = wording.sources[source];

  return (
    <>
      <ScrollView contentContainerStyle={scrollContent}>
        <View style={styles.introduction}>
          <AppText bold>{favorite.savedAs.longDesc}</AppText>
          <NotePreview note={note} />
          <Heading testID="replace-source">{heading}</Heading>
          {caution ? <Callout testID="replace-caution" tone="warning" text={caution} /> : null}
          <AppText tone="secondary">{rows.length > 0 ? wording.choose : wording.nothingOffered}</AppText>
        </View>
        {rows.map((row) => (
          <Candidate key={row.code} row={row} isChosen={chosen.includes(row.code)} onPress={() => toggle(row.code)} />
        ))}
      </ScrollView>
      <BatchButton
        action="replace"
        plan={chosen.length > 0 ? planReplacement(favorite.code, chosen) : null}
        label={wording.replace(chosen.length)}
      />
    </>
  );
}

export function ReplaceScreen({route}) {
  const {code} = route.params;
  const load = useCallback((db) => readPage(db, code), [code]);
  const stored = useStored(load, ['datasets']);
  return (
    <Page testID="replace-screen" title={wording.replaceTitle(dotted(code))}>
      <Loaded stored={stored}>
        {(page) => (page ? <Choice {...page} /> : <EmptyState icon="star" title={wording.nothingToReplace} />)}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({introduction: {gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s}});

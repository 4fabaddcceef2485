import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Loaded} from '../controls/Loaded.js';
import {QueryBox} from '../controls/QueryBox.js';
import {column, space} from '../controls/Theme.js';
import {useSpoken} from '../controls/UseSpoken.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {OutlineList} from './OutlineList.js';
import {useOutlineView} from './UseOutlineView.js';

// Room for a whole path, pasted.
const MOST_TYPED = 500;

function JumpBox({placeholder, onJump}) {
  const [text, setText] = useState('');

  function change(typed) {
    setText(typed);
    onJump(typed);
  }

  return (
    <QueryBox
      name="jump"
      label={placeholder}
      placeholder={placeholder}
      clearLabel={wording.clear}
      text={text}
      maxLength={MOST_TYPED}
      style={styles.box}
      onChangeText={change}
      onSubmit={Keyboard.dismiss}
      onClear={() => change('')}
    />
  );
}

function Miss({text}) {
  useSpoken(text);
  return (
    <AppText testID="jump-miss" variant="small" tone="warning" style={styles.miss}>
      {text}
    </AppText>
  );
}

/** An outline, first shown as `firstView`, under a box in which to type where to go. `name` picks its wording. */
export function Book({name, outline, firstView, startColumn}) {
  const {stored, actions} = useOutlineView(outline, firstView);
  const {jump, topLevel, notFound} = wording.books[name];
  const miss = stored.data?.miss;

  return (
    <>
      <View style={column}>
        <JumpBox placeholder={jump} onJump={actions.jump} />
        {miss?.length > 0 ? <Miss text={miss === 'all' ? notFound : wording.noSubterm(miss)} /> : null}
      </View>
      <Loaded stored={stored}>
        {(view) => (
          <OutlineList
            // A new list starts at its top.
            key={view.visit}
            view={view}
            actions={actions}
            hasEarlier={view.startId > outline.firstId}
            topLevel={topLevel}
            markedColumn={view.markedId === firstView.markedId ? startColumn : undefined}
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  box: {marginHorizontal: space.l},
  miss: {paddingHorizontal: space.l, paddingTop: space.xs},
});

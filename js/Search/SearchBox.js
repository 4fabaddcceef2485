import {memo} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {QueryBox} from '../controls/QueryBox.js';
import {space} from '../controls/Theme.js';
import {searchWording} from '../controls/wording/SearchWording.js';

const Box = memo(function Typed({text, isSlow, setText, searchNow, submit}) {
  function onSubmit() {
    Keyboard.dismiss();
    submit(text);
  }

  return (
    <QueryBox
      name="search"
      label={searchWording.boxLabel}
      clearLabel={searchWording.clear}
      placeholder={searchWording.placeholder}
      keepsLines
      isBusy={isSlow}
      text={text}
      style={styles.box}
      onChangeText={setText}
      onSubmit={onSubmit}
      onClear={() => searchNow('')}
    />
  );
});

/** The box for a `useCodeSearch`. An answer does not redraw it. */
export const SearchBox = ({search: {answer, ...typing}}) => <Box {...typing} />;

const styles = StyleSheet.create({box: {marginHorizontal: space.l}});

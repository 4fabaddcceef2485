import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Loaded} from '../controls/Loaded.js';
import {Panel} from '../controls/Panel.js';
import {colors, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {settingsWording} from '../controls/wording/SettingsWording.js';
import {readInstalled} from '../datasets/Install.js';
import {KIND_NAMES} from '../datasets/Kinds.js';

function DatasetRow({meta}) {
  return (
    <View testID={`dataset-${meta.kind}`} accessible style={styles.row}>
      <AppText bold>{settingsWording.kindTitle(meta.kind)}</AppText>
      <AppText>{settingsWording.installed(meta)}</AppText>
      {meta.kind === 'codes' ? (
        <AppText variant="small" tone="secondary">
          {settingsWording.validDates(meta)}
        </AppText>
      ) : null}
    </View>
  );
}

export function DatasetsPanel() {
  const stored = useStored(readInstalled, ['datasets']);
  return (
    <Panel title={settingsWording.datasets}>
      <Loaded stored={stored}>
        {(metas) => KIND_NAMES.map((kind) => metas[kind] && <DatasetRow key={kind} meta={metas[kind]} />)}
      </Loaded>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingTop: space.m, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
});

import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Loaded} from '../controls/Loaded.js';
import {Panel} from '../controls/Panel.js';
import {colors, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {settingsWording} from '../controls/wording/SettingsWording.js';
import {listInstalledData} from '../datasets/refresh/InstalledData.js';

function DatasetRow({meta}) {
  return (
    <View testID={`dataset-${meta.kind}`} accessible style={styles.row}>
      <AppText bold>{settingsWording.kindTitle(meta.kind)}</AppText>
      <AppText>{settingsWording.installed(meta)}</AppText>
      {meta.validFrom ? (
        <AppText variant="small" tone="secondary">
          {settingsWording.validDates(meta)}
        </AppText>
      ) : null}
    </View>
  );
}

export function DatasetsPanel() {
  const stored = useStored(listInstalledData, ['datasets']);
  return (
    <Panel title={settingsWording.datasets}>
      <Loaded stored={stored}>{(metas) => metas.map((meta) => <DatasetRow key={meta.kind} meta={meta} />)}</Loaded>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingTop: space.m, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
});

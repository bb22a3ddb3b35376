import type { Device } from '@tiltwatch/contracts';
import { colors, maxFontScales, sizes, spacing } from '@tiltwatch/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { AppText, Card, Divider, Touchable, useContentStyle } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { useStatusColumns, type StatusColumn } from './statusColumns';

interface StatusRowProps {
  device: Device;
  columns: StatusColumn[];
}

const StatusRow = memo(function StatusRow({ device, columns }: StatusRowProps) {
  const { t } = useTranslation('statusOverview');
  const navigation = useAppNavigation();

  return (
    <Touchable
      role="row"
      accessibilityHint={t('rowHint')}
      onPress={() => navigation.navigate('DeviceSettings', { deviceId: device.id })}
      style={[styles.row, styles.bodyRow]}
    >
      {columns.map(({ name, style, contents }) => (
        <View key={name} role="cell" style={[styles.cell, style]}>
          {contents.map((Content, index) => (
            <Content key={index} device={device} />
          ))}
        </View>
      ))}
    </Touchable>
  );
});

interface StatusTableProps {
  devices: Device[];
  refreshControl: ScrollViewProps['refreshControl'];
}

export function StatusTable({ devices, refreshControl }: StatusTableProps) {
  const { t } = useTranslation('statusOverview');
  const columns = useStatusColumns();
  const contentStyle = useContentStyle({ fullWidth: true });

  return (
    <View style={[contentStyle, styles.shrink]}>
      <Card role="table" aria-label={t('title')} padded={false} style={styles.shrink}>
        <View role="row" style={[styles.row, styles.headerRow]}>
          {columns.map(({ name, style }) => (
            <View key={name} role="columnheader" style={style}>
              <AppText
                variant="small"
                tone="secondary"
                maxFontSizeMultiplier={maxFontScales.header}
              >
                {t(`columns.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
        <FlatList
          role="rowgroup"
          data={devices}
          renderItem={({ item }) => <StatusRow device={item} columns={columns} />}
          ItemSeparatorComponent={Divider}
          maxToRenderPerBatch={2}
          updateCellsBatchingPeriod={16}
          windowSize={5}
          refreshControl={refreshControl}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  headerRow: { backgroundColor: colors.surfaceMuted },
  bodyRow: { minHeight: sizes.row, alignContent: 'center' },
  cell: { gap: spacing.xs },
});

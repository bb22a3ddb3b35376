import { spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Field, SegmentedControl } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLayout } from '../../theme/useLayout';
import { CodeScanner } from './CodeScanner';
import { PairingError } from './PairingError';
import { useCodeLookup, type PairingMatch } from './useCodeLookup';

const INPUT_METHODS = ['scan', 'type'] as const;

export interface CodeDraft {
  method: (typeof INPUT_METHODS)[number];
  text: string;
}

interface CodeStepProps {
  draft: CodeDraft;
  ignoreScansUntilMs: number;
  onChangeDraft: (draft: CodeDraft) => void;
  onMatch: (match: PairingMatch) => void;
}

export function CodeStep({ draft, ignoreScansUntilMs, onChangeDraft, onMatch }: CodeStepProps) {
  const { t } = useTranslation('addDevice');
  const { isCompactHeight } = useLayout();
  const isOffline = useIsOffline();
  const lookup = useCodeLookup(onMatch);
  const errorBanner = <PairingError error={lookup.error} onRetry={lookup.retryLookup} />;
  const submitCode = () => lookup.lookUpCode(draft.text);

  function handleScan(payload: string) {
    if (Date.now() >= ignoreScansUntilMs) lookup.handleScan(payload);
  }

  function updateDraft(changes: Partial<CodeDraft>) {
    lookup.resetLookup();
    onChangeDraft({ ...draft, ...changes });
  }

  return (
    <>
      <SegmentedControl
        label={t('method.label')}
        options={INPUT_METHODS.map((method) => ({ value: method, label: t(`method.${method}`) }))}
        value={draft.method}
        onChange={(method) => updateDraft({ method })}
      />
      {draft.method === 'scan' ? (
        <View style={[styles.scanArea, isCompactHeight && styles.scanRow]}>
          {lookup.error && <View style={isCompactHeight && styles.column}>{errorBanner}</View>}
          <View style={isCompactHeight ? styles.column : styles.scanArea}>
            <CodeScanner
              isChecking={lookup.isPending}
              onScan={handleScan}
              onTypeCode={() => updateDraft({ method: 'type' })}
            />
          </View>
        </View>
      ) : (
        <Card>
          <Field
            label={t('code.label')}
            hint={t('code.hint')}
            placeholder={t('code.placeholder')}
            value={draft.text}
            onChangeText={(text) => updateDraft({ text })}
            onSubmitEditing={submitCode}
            mono
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
          />
          {errorBanner}
          <Button
            label={t('code.submit')}
            loading={lookup.isPending}
            disabled={isOffline}
            onPress={submitCode}
          />
        </Card>
      )}
      <AppText variant="caption" tone="secondary" centered>
        {t('labelLocation')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  scanArea: { flexGrow: 1, gap: spacing.md },
  scanRow: { flexDirection: 'row-reverse' },
  column: { flex: 1 },
});

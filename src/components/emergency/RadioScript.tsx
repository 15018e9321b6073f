import { useState } from "react";
import { StyleSheet } from "react-native";

import {
  buildRadioScript,
  type RadioCallDetails,
  type RadioCallKind,
} from "../../../domain/emergency/radioScript";
import { useNow } from "../../hooks/common/useNow";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Notice } from "../common/Notice";
import { SegmentedControl } from "../common/SegmentedControl";

type Props = Omit<RadioCallDetails, "now">;

const CALL_OPTIONS = [
  { value: "mayday", label: "Mayday" },
  { value: "panPan", label: "Pan-Pan" },
] as const;

const CALL_GUIDANCE = {
  mayday: {
    tone: "danger",
    message: "Life or boat in danger. Hold the radio’s red distress button first.",
  },
  panPan: {
    tone: "warning",
    message: "For an urgent problem when nobody is in immediate danger.",
  },
} as const;

export function RadioScript(details: Props) {
  const now = useNow();
  const [kind, setKind] = useState<RadioCallKind>("mayday");
  const lines = buildRadioScript(kind, { ...details, now });

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Type of call"
        options={CALL_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <Notice icon="radio" title="VHF channel 16, high power" {...CALL_GUIDANCE[kind]} />
      {lines.map(({ words, value, placeholder }, index) => (
        <AppText key={index} variant="section" style={styles.words}>
          {words && `${words} `}
          {value && <AppText variant="section">{value}</AppText>}
          {placeholder && (
            <AppText color="primary" style={styles.placeholder}>
              [say {placeholder}]
            </AppText>
          )}
        </AppText>
      ))}
      <AppText variant="secondary" color="textMuted">
        Speak slowly, then let go of the talk button and listen. No answer? Say it again.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  words: { fontWeight: "400" },
  placeholder: { fontStyle: "italic" },
});

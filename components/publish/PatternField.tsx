import { useRouter } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import { PatternThumbnail } from "@/components/pattern/PatternThumbnail";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FieldError } from "@/components/ui/FieldError";
import { Text } from "@/components/ui/Text";
import { usePatternListing } from "@/hooks/patterns/usePatternListing";
import { useIsLargeText } from "@/hooks/useTextWidth";
import { formatCount, formatSize } from "@/lib/formatting";
import { countBeads, sumBeadCounts } from "@/lib/pattern/countBeads";
import type { Pattern } from "@/lib/pattern/pattern";

import { ContentPrompt } from "./ContentPrompt";
import { PatternChoiceSheet } from "./PatternChoiceSheet";

type PatternFieldProps = {
  pattern: Pattern | undefined;
  onChoose: (id: string) => void;
  errorMessage?: string;
};

export function PatternField({ pattern, onChoose, errorMessage }: PatternFieldProps): ReactNode {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const summaries = usePatternListing().data?.summaries;
  const [isChoosing, setIsChoosing] = useState(false);
  // The form renders again on each keystroke in the title.
  const beadTotal = useMemo(
    () => (pattern ? sumBeadCounts(countBeads(pattern.cells)) : 0),
    [pattern],
  );
  const chooseButton = (
    <Button
      label={pattern ? "Change" : "Choose a pattern"}
      variant="secondary"
      size="small"
      isDisabled={!summaries}
      onPress={() => setIsChoosing(true)}
    />
  );

  if (summaries?.length === 0) {
    return (
      <ContentPrompt
        picture="sparkle"
        message="You have no patterns yet. Scan or draw one first."
        errorMessage={errorMessage}
      >
        <Button
          label="Go to Patterns"
          variant="secondary"
          size="small"
          onPress={() => router.dismissTo("/")}
        />
      </ContentPrompt>
    );
  }

  return (
    <>
      {pattern ? (
        <Card className={`gap-4 p-3 ${isLargeText ? "" : "flex-row items-center"}`}>
          <PatternThumbnail pattern={pattern} className="w-[44%] rounded-tile" />
          <View className={`items-start gap-1 ${isLargeText ? "" : "flex-1"}`}>
            <Text variant="label" numberOfLines={2}>
              {pattern.name}
            </Text>
            <Text variant="caption" color="muted" isTabular>
              {formatSize(pattern)} · {formatCount(beadTotal, "bead")}
            </Text>
            <FieldError message={errorMessage} />
            <View className="mt-1.5">{chooseButton}</View>
          </View>
        </Card>
      ) : (
        <ContentPrompt
          picture="sparkle"
          message="Others can import it and make it themselves."
          errorMessage={errorMessage}
        >
          {chooseButton}
        </ContentPrompt>
      )}
      {isChoosing && summaries && (
        <PatternChoiceSheet
          summaries={summaries}
          onChoose={onChoose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { PatternThumbnail } from "@/components/pattern/PatternThumbnail";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FieldError } from "@/components/ui/FieldError";
import { Text } from "@/components/ui/Text";
import { usePatternListing } from "@/hooks/patterns/usePatternListing";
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
  const summaries = usePatternListing().data?.summaries;
  const [isChoosing, setIsChoosing] = useState(false);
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
        <Card className="flex-row items-center gap-4 p-3">
          <PatternThumbnail pattern={pattern} className="w-[44%] rounded-tile" />
          <View className="flex-1 items-start gap-1">
            <Text variant="label" numberOfLines={2}>
              {pattern.name}
            </Text>
            <Text variant="caption" color="muted" isTabular>
              {formatSize(pattern)} ·{" "}
              {formatCount(sumBeadCounts(countBeads(pattern.cells)), "bead")}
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

import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StackScreen } from "@/components/ui/StackScreen";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useConversion } from "@/hooks/convert/useConversion";
import type { CroppedPicture } from "@/hooks/convert/useCroppedPicture";
import { useCreatePattern } from "@/hooks/patterns/usePatternMutations";
import { useStock } from "@/hooks/stock/useStock";
import {
  createDefaultSettings,
  resolveSettings,
  type ConversionSettings,
} from "@/lib/conversion/settings";
import type { Grid } from "@/lib/pattern/grid";
import { EMPTY_STOCK } from "@/lib/stock/stock";

import { ColorControls } from "./ColorControls";
import { ConversionPreview } from "./ConversionPreview";
import { SizeControls } from "./SizeControls";

const CLEANUP_OPTIONS = [
  { key: "removesBackground", title: "Remove background", subtitle: "For one plain color" },
  { key: "removesStrayBeads", title: "Clean up stray beads", subtitle: "Blends in single specks" },
  { key: "isDithered", title: "Dithering", subtitle: "Mixes beads for soft shading" },
] as const;

type AdjustPatternScreenProps = { picture: CroppedPicture; onBack: () => void };

export function AdjustPatternScreen({ picture, onBack }: AdjustPatternScreenProps): ReactNode {
  const { image, pixelArt } = picture;
  const router = useRouter();
  const { data: stock = EMPTY_STOCK } = useStock();
  const [settings, setSettings] = useState(() => createDefaultSettings(image, pixelArt));
  const options = resolveSettings(settings, image, pixelArt, stock);
  const conversion = useConversion(image, options);
  const creation = useCreatePattern();
  const grid = conversion.data && "cells" in conversion.data ? conversion.data : undefined;

  function changeSettings(changes: Partial<ConversionSettings>): void {
    setSettings((current) => ({ ...current, ...changes }));
  }

  function savePattern(convertedGrid: Grid): void {
    creation.mutate(
      { ...convertedGrid, name: "My picture", source: "imported" },
      { onSuccess: ({ id }) => router.replace(`/pattern/${id}`) },
    );
  }

  return (
    <StackScreen
      title="Make it beads"
      onBack={onBack}
      footer={
        <>
          {creation.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
          <Button
            label="Save pattern"
            isDisabled={!grid || conversion.isFetching}
            isBusy={creation.isPending || creation.isSuccess}
            onPress={() => grid && savePattern(grid)}
          />
        </>
      }
    >
      <ConversionPreview conversion={conversion} />
      <ScrollBody>
        <SizeControls
          picture={picture}
          size={options.size}
          onChange={(width) => changeSettings({ width })}
        />
        <ColorControls settings={settings} onChange={changeSettings} />
        <ListGroup title="Finish">
          {CLEANUP_OPTIONS.map(({ key, ...labels }) => (
            <ToggleRow
              key={key}
              {...labels}
              isOn={settings[key]}
              onChange={(isOn) => changeSettings({ [key]: isOn })}
            />
          ))}
        </ListGroup>
      </ScrollBody>
    </StackScreen>
  );
}

import { useRouter, type Href } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import { ColorPickerSheet } from "@/components/palette/ColorPickerSheet";
import { DeletePatternSheet } from "@/components/pattern/DeletePatternSheet";
import { RenameSheet } from "@/components/pattern/RenameSheet";
import { UnsavedChangesGuard } from "@/components/pattern/UnsavedChangesGuard";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { StackScreen } from "@/components/ui/StackScreen";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useShowToast } from "@/context/ToastProvider";
import { useEditorSession } from "@/hooks/editor/useEditorSession";
import { useLayoutGuard } from "@/hooks/editor/useLayoutGuard";
import { useToolSettings } from "@/hooks/editor/useToolSettings";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsLargeText } from "@/hooks/useTextWidth";
import { countBeads } from "@/lib/pattern/countBeads";
import type { Pattern } from "@/lib/pattern/pattern";

import { EditorCanvas } from "./EditorCanvas";
import { LayoutMenuSheet } from "./LayoutMenuSheet";
import { PaletteStrip } from "./PaletteStrip";
import { PatternMenuSheet } from "./PatternMenuSheet";
import { ResizeSheet } from "./ResizeSheet";
import { SymmetrySheet } from "./SymmetrySheet";
import { ToolBar } from "./ToolBar";

type EditorSheet = "menu" | "rename" | "layout" | "resize" | "symmetry" | "colors" | "delete";

type PatternEditorProps = { pattern: Pattern; isDeleted: boolean };

export function PatternEditor({ pattern, isDeleted }: PatternEditorProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const [state, session] = useEditorSession(pattern);
  const { document } = state;
  const { changeLayout, stepHistory, pendingEdit } = useLayoutGuard(pattern.id, session);
  const beadCounts = useMemo(() => countBeads(document.cells), [document.cells]);
  const settings = useToolSettings(beadCounts);
  const { symmetry } = settings.brush;
  const [openSheet, setOpenSheet] = useState<EditorSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  // At large text, "Bead count" would wrap in half of the row.
  const buttonClassName = useIsLargeText() ? "shrink grow" : "flex-1";

  /** The other screens read the stored pattern, so they open only once it is current. */
  async function navigateWhenSaved(href: Href): Promise<void> {
    if (await session.save()) router.navigate(href);
    else showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger" });
  }

  return (
    <StackScreen
      title={pattern.name}
      actions={
        <>
          <IconButton
            icon="undo"
            label="Undo"
            variant="plain"
            isDisabled={!state.canUndo}
            onPress={() => stepHistory("undo")}
          />
          <IconButton
            icon="redo"
            label="Redo"
            variant="plain"
            isDisabled={!state.canRedo}
            onPress={() => stepHistory("redo")}
          />
          <IconButton
            icon="more"
            label="More"
            variant="plain"
            onPress={() => setOpenSheet("menu")}
          />
        </>
      }
    >
      <EditorCanvas
        session={session}
        state={state}
        settings={settings}
        beadCounts={beadCounts}
        sourceImagePath={pattern.sourceImagePath}
      />
      <PaletteStrip
        colorIndexes={settings.stripColors}
        selectedColorIndex={settings.colorIndex}
        onSelect={settings.selectColor}
        onShowAll={() => setOpenSheet("colors")}
      />
      <ToolBar
        tool={settings.tool}
        isSymmetric={symmetry.vertical || symmetry.horizontal}
        onSelectTool={settings.selectTool}
        onOpenSymmetry={() => setOpenSheet("symmetry")}
      />
      <View className="flex-row gap-2.5 px-4 pb-3">
        <Button
          label="Bead count"
          variant="secondary"
          className={buttonClassName}
          onPress={() => navigateWhenSaved(`/pattern/${pattern.id}/count`)}
        />
        <Button
          label="Build"
          className={buttonClassName}
          onPress={() => navigateWhenSaved(`/pattern/${pattern.id}/build`)}
        />
      </View>

      {openSheet === "menu" && (
        <PatternMenuSheet
          pattern={{ ...pattern, ...document }}
          onOpenSheet={setOpenSheet}
          onNavigate={navigateWhenSaved}
          onClose={closeSheet}
        />
      )}
      {openSheet === "rename" && <RenameSheet pattern={pattern} onClose={closeSheet} />}
      {openSheet === "layout" && (
        <LayoutMenuSheet
          grid={document}
          onChange={changeLayout}
          onOpenResize={() => setOpenSheet("resize")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "resize" && (
        <ResizeSheet
          grid={document}
          onResize={(rect) => changeLayout({ type: "crop", rect })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "symmetry" && (
        <SymmetrySheet symmetry={symmetry} onChange={settings.setSymmetry} onClose={closeSheet} />
      )}
      {openSheet === "colors" && (
        <ColorPickerSheet
          title="Choose a color"
          patternColorIndexes={beadCounts.map(({ colorIndex }) => colorIndex)}
          selectedValue={settings.colorIndex}
          onSelect={settings.selectColor}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <DeletePatternSheet pattern={pattern} onDeleted={goBack} onClose={closeSheet} />
      )}
      {pendingEdit && (
        <ConfirmSheet
          title="Reset build progress?"
          description="You've started building this pattern. This change moves its beads, so Build will start over, even if you undo it."
          confirmLabel="Reset and continue"
          isDestructive
          onConfirm={pendingEdit.confirm}
          onClose={pendingEdit.dismiss}
        />
      )}
      <UnsavedChangesGuard isActive={state.hasSaveFailed && !isDeleted} />
    </StackScreen>
  );
}

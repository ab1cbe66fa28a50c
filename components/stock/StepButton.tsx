import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { playHaptic } from "@/lib/haptics";
import { getHoldStep } from "@/lib/stock/getHoldStep";

const HOLD_DELAY_MS = 350;
const TICK_INTERVAL_MS = 110;

type StepButtonProps = {
  icon: "add" | "remove";
  label: string;
  isAtLimit: boolean;
  onStep: (beadCount: number) => void;
};

/** One bead a tap. Held, it repeats with growing steps. */
export function StepButton({ icon, label, isAtLimit, onStep }: StepButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);

  const runTick = useEffectEvent((tickIndex: number) => {
    playHaptic("selection");
    onStep(getHoldStep(tickIndex));
  });

  useEffect(() => {
    if (!isHeld || isAtLimit) return;
    let tickIndex = 0;
    const timer = setInterval(() => runTick(tickIndex++), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, isAtLimit]);

  return (
    <IconButton
      icon={icon}
      label={label}
      // A button that is disabled during a press may never report its release.
      isDisabled={isAtLimit && !isHeld}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep(1)}
      onLongPress={() => {
        onStep(1);
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";

type CountColumnsProps = { color: ReactNode; need: ReactNode; stock: ReactNode; short: ReactNode };

/** The column widths that the table's heading and its rows share. */
export function CountColumns({ color, need, stock, short }: CountColumnsProps): ReactNode {
  return (
    <View className="flex-row items-center px-3">
      <View className="flex-1 flex-row">{color}</View>
      <View className="w-[19%] items-end">{need}</View>
      <View className="w-[21%] items-end">{stock}</View>
      <View className="w-[21%] items-end">{short}</View>
    </View>
  );
}

import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { modalCountAtom } from "@/atoms/modal-count-atom";
import { Toast } from "@/components/status/toast";

import { ConfirmationDialog } from "./confirmation-dialog";

interface Props {
  children: ReactNode;
}

/** Renders dialogs, sheets and toasts above `children`. */
export function ModalHost({ children }: Props): ReactElement {
  const hasOpenModal = useAtomValue(modalCountAtom) > 0;
  return (
    <View style={styles.fill}>
      <Portal.Host>
        <View aria-hidden={hasOpenModal} collapsable={false} style={styles.fill}>
          {children}
        </View>
        <ConfirmationDialog />
      </Portal.Host>
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
});

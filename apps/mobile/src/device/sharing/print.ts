import { printAsync } from "expo-print";

const a4Points = { width: 595, height: 842 };

/** Opens the system's print dialog on a whole HTML page. It cannot tell whether anything was printed. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html, ...a4Points }).catch((error: { code?: string }) => {
    // This is how iOS says that the person closed the dialog.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}

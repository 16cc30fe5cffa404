import * as Print from 'expo-print';
import { Platform } from 'react-native';

// In a browser, expo-print ignores `html` and prints the app's own page.
function printInFrame(html: string): void {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

export function printHtml(html: string): void {
  if (Platform.OS === 'web') printInFrame(html);
  // iOS rejects when the print dialog is closed without printing.
  else Print.printAsync({ html }).catch(() => null);
}

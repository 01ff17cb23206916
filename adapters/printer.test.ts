import { printAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function rejectPrinting(code: string): void {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('prints on A4', async () => {
  await printer.printHtml('<p>');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
  );
});

test('a cancelled print dialog is not an error', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');
  await expect(printer.printHtml('<p>')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');
  await expect(printer.printHtml('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

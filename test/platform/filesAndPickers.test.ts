import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { pickContact } from '@/platform/contactPicker';
import { pickFile } from '@/platform/filePicker';
import { phoneFiles } from '@/platform/files';
import { phoneImageLibrary } from '@/platform/imageLibrary';
import { PNG_BASE64 } from '@/test/support/constants';
import { addCacheFile, fakeDisk } from '@/test/support/fakeExpoFileSystem';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeExpoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const setMockResult = (mockedFunction: unknown, result: unknown) =>
  (mockedFunction as jest.Mock).mockReturnValue(result);

beforeEach(() => fakeDisk.files.clear());

describe('phoneFiles', () => {
  it('lists paths relative to the document directory', () => {
    phoneFiles.writeBase64('images/logo.png', PNG_BASE64);
    expect(phoneFiles.listDirectory('images')).toEqual(['images/logo.png']);
  });

  it('deletes the partial file of a failed write', () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('no space left');
    });
    expect(() => phoneFiles.writeText('exports/report.csv', 'text')).toThrow('no space left');
    expect(phoneFiles.getFileInfo('exports/report.csv')).toBeNull();
  });

  it('ignores the delete of a missing file', () => {
    expect(() => phoneFiles.deleteFile('images/missing.png')).not.toThrow();
  });
});

describe('phoneImageLibrary', () => {
  it.each([
    [{ granted: false }, 'denied'],
    [{ granted: false, accessPrivileges: 'limited' }, 'cancelled'],
  ])('with the permission %j gives %s', async (permission, status) => {
    setMockResult(requestMediaLibraryPermissionsAsync, permission);
    setMockResult(launchImageLibraryAsync, { canceled: true });
    expect(await phoneImageLibrary.pickImages(1)).toEqual({ status });
  });

  it.each([
    [1_200, 400, [{ width: 600 }]],
    [300, 100, []],
    [600, 1_600, [{ width: 300 }]],
  ])('resizes %i × %i into 600 × 800 with %j', async (width, height, expectedSizes) => {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: async () => addCacheFile('output.png', 'image'),
    };
    const context = {
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    setMockResult(ImageManipulator.manipulate, context);
    await phoneImageLibrary.encodeImage(
      { uri: 'picked.heic', sizeBytes: 1 },
      { format: 'png', maxWidth: 600, maxHeight: 800, quality: 1 },
    );
    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
  });
});

describe('pickContact', () => {
  it('opens no picker without the permission', async () => {
    setMockResult(requestPermissionsAsync, { granted: false });
    expect(await pickContact()).toEqual({ status: 'denied' });
    expect(Contact.presentPicker).not.toHaveBeenCalled();
  });

  it('uses the company of a contact that has no name', async () => {
    setMockResult(requestPermissionsAsync, { granted: true });
    setMockResult(Contact.presentPicker, {
      getFullName: () => '',
      getCompany: () => 'Lakeside Cafe',
      getPhones: () => [],
      getEmails: () => [],
      getAddresses: () => [],
    });
    expect(await pickContact()).toMatchObject({ value: { name: 'Lakeside Cafe', phone: '' } });
  });
});

describe('pickFile', () => {
  it('accepts a backup of any name and MIME type', async () => {
    setMockResult(getDocumentAsync, { assets: [addCacheFile('DOC-0001.bin', '{}')] });
    expect(await pickFile()).toMatchObject({ sizeBytes: 2 });
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });
});

import { dependencies } from '../../package.json';
import notices from '../../src/screens/About/licenses.json';
import { readFileNotices, readPackageNotice } from './notices';

describe('licenses.json, written by `npm run licenses`', () => {
  it('lists every dependency', () => {
    expect(notices.map(notice => notice.name)).toEqual(
      expect.arrayContaining(Object.keys(dependencies)),
    );
  });

  it('matches the installed packages', () => {
    const packageNotices = notices.filter(notice => notice.version !== null);

    expect(packageNotices).toEqual(
      packageNotices.map(notice => readPackageNotice(notice.sourcePath)),
    );
  });

  it('matches the licence files of the assets and the native libraries', () => {
    expect(notices.filter(notice => notice.version === null)).toEqual(
      readFileNotices(),
    );
  });
});

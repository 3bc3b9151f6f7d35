import {
  assertValidInput,
  buildErrorBody,
  HttpError,
  parseHeaderArgument,
  parseRpcArgument,
} from './protocol';

const PAGE_SIZE = 2;

function createPathError(path) {
  return new HttpError(409, buildErrorBody('path', { path }));
}

function createUploadError(reason) {
  const fields = { reason, upload_session_id: 'pid_upload_session:1' };
  return new HttpError(409, buildErrorBody('path', fields));
}

/** The `files` routes on the root of one app folder. Names ignore case. */
export class AppFolder {
  items = [];
  freeBytes = Infinity;

  addFile(name, bytes = Buffer.alloc(1), modifiedAt = '2026-10-22T00:41:00Z') {
    const metadata = {
      name,
      path_lower: `/${name.toLowerCase()}`,
      size: bytes.length,
      server_modified: modifiedAt,
    };
    this.items.push({ metadata: { '.tag': 'file', ...metadata }, bytes });
    return metadata;
  }

  addDirectory(name) {
    const metadata = { name, path_lower: `/${name.toLowerCase()}` };
    this.items.push({ metadata: { '.tag': 'folder', ...metadata } });
  }

  findItem(path) {
    return this.items.find(
      item => item.metadata.path_lower === path.toLowerCase(),
    );
  }

  handleUpload(request) {
    assertValidInput(request.method === 'POST', 'the method must be POST');
    assertValidInput(
      request.headers['content-type'] === 'application/octet-stream',
      'Content-Type must be application/octet-stream',
    );
    const { path, mode, autorename } = parseHeaderArgument(request);
    if (request.body.length > this.freeBytes) {
      throw createUploadError({ '.tag': 'insufficient_space' });
    }
    const name = path.slice(1);
    const existingItem = this.findItem(path);
    if (!existingItem || mode === 'overwrite') {
      this.items = this.items.filter(item => item !== existingItem);
      return this.addFile(name, request.body);
    }
    if (!autorename) {
      const conflict = { '.tag': 'file' };
      throw createUploadError({ '.tag': 'conflict', conflict });
    }
    return this.addFile(name.replace(/\.\w+$/, ' (2)$&'), request.body);
  }

  handleDownload(request) {
    assertValidInput(
      request.headers['content-type'] === undefined,
      'a download takes no Content-Type',
    );
    const item = this.findItem(parseHeaderArgument(request).path);
    if (!item?.bytes) {
      throw createPathError({ '.tag': item ? 'not_file' : 'not_found' });
    }
    return item.bytes;
  }

  handleListFolder(request) {
    const { path } = parseRpcArgument(request);
    assertValidInput(path !== '/', 'the root is the empty string, not "/"');
    if (path !== '') {
      throw createPathError({ '.tag': 'not_found' });
    }
    return this.getPage(0);
  }

  handleListFolderContinue(request) {
    const { cursor } = parseRpcArgument(request);
    assertValidInput(/^offset-\d+$/.test(cursor), 'cursor is invalid');
    return this.getPage(Number(cursor.split('-')[1]));
  }

  getPage(startIndex) {
    const endIndex = startIndex + PAGE_SIZE;
    return {
      entries: this.items
        .slice(startIndex, endIndex)
        .map(item => item.metadata),
      cursor: `offset-${endIndex}`,
      has_more: endIndex < this.items.length,
    };
  }
}

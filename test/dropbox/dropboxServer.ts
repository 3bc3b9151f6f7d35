import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { AppFolder } from './appFolder';
import { OAuthService } from './oauthService';
import { assertValidInput } from './protocol';

const TOKEN_PATH = '/api/oauth2/token';

function writeReply(response, { status = 200, headers = {}, body }) {
  const isJson = typeof body !== 'string' && !Buffer.isBuffer(body);
  response.statusCode = status;
  response.setHeaders(new Map(Object.entries(headers)));
  response.end(isJson ? JSON.stringify(body) : body);
}

/**
 * The part of the Dropbox HTTP API that the app uses, after the definitions in
 * dropbox/dropbox-api-spec. The first path segment represents the host.
 */
export class DropboxServer {
  oauth = new OAuthService();
  appFolder = new AppFolder();
  requests = [];
  overrides = [];
  httpServer = createServer((message, response) =>
    this.handleMessage(message, response),
  );

  routes = {
    [TOKEN_PATH]: request => this.oauth.handleToken(request),
    '/api/2/auth/token/revoke': request => this.oauth.handleRevoke(request),
    '/api/2/files/list_folder': request =>
      this.appFolder.handleListFolder(request),
    '/api/2/files/list_folder/continue': request =>
      this.appFolder.handleListFolderContinue(request),
    '/content/2/files/upload': request => this.appFolder.handleUpload(request),
    '/content/2/files/download': request =>
      this.appFolder.handleDownload(request),
  };

  /** Resolves with the `endpoints` option of `createDropboxRemote`. */
  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${this.httpServer.address().port}`;
    return {
      authorizeUrl: `${origin}/www/oauth2/authorize`,
      apiUrl: `${origin}/api`,
      contentUrl: `${origin}/content`,
    };
  }

  stop() {
    this.httpServer.close();
    this.httpServer.closeAllConnections();
  }

  /** Answers the next request with `reply` instead of running its route. */
  enqueueReply(reply) {
    this.overrides.push(response => writeReply(response, reply));
  }

  /** Closes the connection of the next request without a response. */
  dropNextRequest() {
    this.overrides.push(response => response.destroy());
  }

  /** Resolves with the unanswered `ServerResponse` of the next request. */
  interceptNextRequest() {
    return new Promise(resolve => this.overrides.push(resolve));
  }

  async handleMessage(message, response) {
    const { method, url, headers } = message;
    const request = { method, url, headers, body: await buffer(message) };
    this.requests.push(request);
    const override = this.overrides.shift();
    if (override) {
      override(response);
    } else {
      writeReply(response, this.runRoute(request));
    }
  }

  runRoute(request) {
    try {
      assertValidInput(request.url in this.routes, 'unknown route');
      if (request.url !== TOKEN_PATH) {
        this.oauth.authenticateRequest(request);
      }
      return { body: this.routes[request.url](request) };
    } catch (error) {
      return error.reply ?? { status: 400, body: error.message };
    }
  }
}

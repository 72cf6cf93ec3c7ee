// One entry point for these suites, because each Jest file loads the whole app again.
import './services/files.ts';
import './services/http.ts';
import './services/keychain.ts';
import './services/photo.ts';
import './services/push.ts';
import './services/sharing.ts';
import './services/storage.ts';

export type ApiKeyFormat = {
  provider: string;
  keyType: string;
  prefix: string;
  /** Matches everything after `prefix`. */
  bodyPattern: RegExp;
  /** The provider intends the key for client-side code, or it only identifies a separate secret. */
  isPublic: boolean;
};

type FormatRow = [prefix: string, keyType: string, bodyPattern: RegExp, visibility?: 'public'];

const AWS_KEY_ID = /^[A-Z\d]{16}$/;
const GITHUB_TOKEN = /^[A-Za-z\d]{36,251}$/;
/** Routable tokens append a version, a length and a checksum after full stops. */
const GITLAB_TOKEN = /^[\w-]{20,310}(?:\.[a-z\d]{2,9}){0,2}$/;
const SLACK_TOKEN = /^\d[A-Za-z\d-]{20,250}$/;
const STRIPE_KEY = /^[A-Za-z\d]{20,247}$/;
const DOPPLER_TOKEN = /^(?:[a-z\d_-]{2,35}\.)?[A-Za-z\d]{40,44}$/;
const HEX_32 = /^[\da-f]{32}$/i;
const HEX_40 = /^[\da-f]{40}$/;
const HEX_64 = /^[\da-f]{64}$/;
const LONG_BASE64 = /^[A-Za-z\d+/=]{80,}$/;
const LONG_BASE64URL = /^[\w-]{80,}$/;

const ROWS_BY_PROVIDER: Record<string, FormatRow[]> = {
  '1Password': [['ops_', 'service account token', /^eyJ[\w+/=-]{250,}$/]],
  Adobe: [['p8e-', 'client secret', /^[\w-]{32}$/]],
  age: [['AGE-SECRET-KEY-1', 'secret key', /^[A-Z\d]{58}$/]],
  Airtable: [['pat', 'personal access token', /^[A-Za-z\d]{14}\.[\da-f]{64}$/]],
  'Alibaba Cloud': [['LTAI', 'access key ID', /^[A-Za-z\d]{20}$/]],
  Anthropic: [
    ['sk-ant-admin01-', 'admin key', LONG_BASE64URL],
    ['sk-ant-oat01-', 'OAuth token', LONG_BASE64URL],
    ['sk-ant-', 'API key', /^api\d\d-[\w-]{32,}$/],
  ],
  Artifactory: [['AKCp', 'API key', /^[A-Za-z\d]{69}$/]],
  Atlassian: [['ATATT3', 'API token', /^[\w=-]{100,}$/]],
  AWS: [
    ['AKIA', 'access key ID', AWS_KEY_ID],
    ['ASIA', 'temporary access key ID', AWS_KEY_ID],
    ['ABIA', 'bearer token ID', AWS_KEY_ID],
    ['ACCA', 'context-specific credential ID', AWS_KEY_ID],
    ['ABSK', 'Bedrock API key', LONG_BASE64],
  ],
  Brevo: [['xkeysib-', 'API key', /^[\da-f]{64}-[A-Za-z\d]{16}$/]],
  Buildkite: [['bkua_', 'API token', HEX_40]],
  CircleCI: [['CCIPAT_', 'personal access token', /^[A-Za-z\d]{22}_[\da-f]{40}$/]],
  Clojars: [['CLOJARS_', 'deploy token', /^[a-z\d]{60}$/]],
  Cloudflare: [['v1.0-', 'Origin CA key', /^[\da-f]{24}-[\da-f]{146}$/]],
  Databricks: [['dapi', 'access token', /^[\da-f]{32}(?:-\d)?$/]],
  DigitalOcean: [
    ['dop_v1_', 'personal access token', HEX_64],
    ['doo_v1_', 'OAuth token', HEX_64],
    ['dor_v1_', 'refresh token', HEX_64],
  ],
  Docker: [
    ['dckr_pat_', 'personal access token', /^[\w-]{27,32}$/],
    ['dckr_oat_', 'organisation access token', /^[\w-]{27,32}$/],
  ],
  Doppler: [
    ['dp.pt.', 'personal token', DOPPLER_TOKEN],
    ['dp.st.', 'service token', DOPPLER_TOKEN],
  ],
  Dynatrace: [['dt0c01.', 'access token', /^[A-Za-z\d]{24}\.[A-Za-z\d]{64}$/]],
  EasyPost: [
    ['EZAK', 'API key', /^[A-Za-z\d]{54}$/],
    ['EZTK', 'test API key', /^[A-Za-z\d]{54}$/],
  ],
  Figma: [['figd_', 'personal access token', /^[\w-]{40}$/]],
  'Fly.io': [
    ['fo1_', 'access token', /^[\w-]{43}$/],
    ['fm2_', 'access token', LONG_BASE64],
  ],
  GitHub: [
    ['ghp_', 'personal access token', GITHUB_TOKEN],
    ['github_pat_', 'fine-grained token', /^\w{82}$/],
    ['gho_', 'OAuth token', GITHUB_TOKEN],
    ['ghu_', 'app user token', GITHUB_TOKEN],
    ['ghs_', 'app installation token', GITHUB_TOKEN],
    ['ghr_', 'refresh token', GITHUB_TOKEN],
  ],
  GitLab: [
    ['glpat-', 'access token', GITLAB_TOKEN],
    ['gldt-', 'deploy token', GITLAB_TOKEN],
    ['glrt-', 'runner token', GITLAB_TOKEN],
    ['glcbt-', 'CI job token', GITLAB_TOKEN],
    ['glptt-', 'trigger token', GITLAB_TOKEN],
    ['gloas-', 'OAuth app secret', GITLAB_TOKEN],
    ['glagent-', 'Kubernetes agent token', GITLAB_TOKEN],
  ],
  Google: [
    ['AIza', 'API key', /^[\w-]{35}$/],
    ['GOCSPX-', 'OAuth client secret', /^[\w-]{28}$/],
    ['ya29.', 'OAuth access token', /^[\w.-]{30,}[\w-]$/],
  ],
  Grafana: [
    ['glsa_', 'service account token', /^[A-Za-z\d]{32}_[\dA-Fa-f]{8}$/],
    ['glc_', 'Cloud token', /^[A-Za-z\d+/=]{32,}$/],
  ],
  Groq: [['gsk_', 'API key', /^[A-Za-z\d]{52}$/]],
  Heroku: [['HRKU-', 'API token', /^[\w-]{36,60}$/]],
  'Hugging Face': [['hf_', 'access token', /^[A-Za-z\d]{34}$/]],
  Linear: [['lin_api_', 'API key', /^[A-Za-z\d]{40}$/]],
  Mailgun: [['key-', 'API key', HEX_32]],
  Mapbox: [
    ['sk.', 'secret token', /^eyJ[\w-]{30,}\.[\w-]{22}$/],
    ['pk.', 'public token', /^eyJ[\w-]{30,}\.[\w-]{22}$/, 'public'],
  ],
  Netlify: [['nfp_', 'personal access token', /^\w{36}$/]],
  'New Relic': [['NRAK-', 'user key', /^[A-Z\d]{27}$/]],
  Notion: [
    ['ntn_', 'integration token', /^[A-Za-z\d]{46}$/],
    ['secret_', 'integration token', /^[A-Za-z\d]{43}$/],
  ],
  npm: [['npm_', 'access token', /^[A-Za-z\d]{36}$/]],
  OpenAI: [
    ['sk-proj-', 'project key', /^[\w-]{40,}$/],
    ['sk-svcacct-', 'service account key', /^[\w-]{40,}$/],
    ['sk-admin-', 'admin key', /^[\w-]{40,}$/],
    ['sk-', 'API key', /^[A-Za-z\d]{48}$/],
  ],
  OpenRouter: [['sk-or-v1-', 'API key', HEX_64]],
  OpenShift: [['sha256~', 'user token', /^[\w-]{43}$/]],
  Perplexity: [['pplx-', 'API key', /^[A-Za-z\d]{48}$/]],
  PlanetScale: [
    ['pscale_tkn_', 'service token', /^[\w=-]{32,64}$/],
    ['pscale_pw_', 'database password', /^[\w=-]{32,64}$/],
  ],
  Postman: [['PMAK-', 'API key', /^[\da-f]{24}-[\da-f]{34}$/]],
  Prefect: [['pnu_', 'API key', /^[A-Za-z\d]{36}$/]],
  Pulumi: [['pul-', 'access token', HEX_40]],
  PyPI: [['pypi-', 'upload token', /^AgE[\w-]{50,}$/]],
  Replicate: [['r8_', 'API token', /^[\w-]{37}$/]],
  RubyGems: [['rubygems_', 'API key', /^[\da-f]{48}$/]],
  SendGrid: [['SG.', 'API key', /^[\w-]{22}\.[\w-]{43}$/]],
  Sentry: [
    ['sntryu_', 'user token', HEX_64],
    ['sntrys_', 'organisation token', /^eyJ[\w+/=]{60,}$/],
  ],
  Shopify: [
    ['shpat_', 'access token', HEX_32],
    ['shpca_', 'custom app token', HEX_32],
    ['shppa_', 'private app token', HEX_32],
    ['shpss_', 'shared secret', HEX_32],
  ],
  Slack: [
    ['xoxb-', 'bot token', SLACK_TOKEN],
    ['xoxp-', 'user token', SLACK_TOKEN],
    ['xapp-', 'app token', SLACK_TOKEN],
    ['xoxa-', 'workspace token', SLACK_TOKEN],
    ['xoxe-', 'refresh token', SLACK_TOKEN],
    ['xoxe.', 'rotating token', /^xox[bp]-\d-[A-Za-z\d]{100,}$/],
  ],
  Square: [
    ['sq0atp-', 'access token', /^[\w-]{22,60}$/],
    ['sq0csp-', 'application secret', /^[\w-]{40,50}$/],
  ],
  Stripe: [
    ['sk_live_', 'live secret key', STRIPE_KEY],
    ['sk_test_', 'test secret key', STRIPE_KEY],
    ['rk_live_', 'live restricted key', STRIPE_KEY],
    ['rk_test_', 'test restricted key', STRIPE_KEY],
    ['pk_live_', 'live publishable key', STRIPE_KEY, 'public'],
    ['pk_test_', 'test publishable key', STRIPE_KEY, 'public'],
    ['whsec_', 'webhook signing secret', /^[A-Za-z\d+/=]{32,64}$/],
  ],
  Supabase: [
    ['sbp_', 'personal access token', HEX_40],
    ['sb_secret_', 'secret key', /^[\w-]{31}$/],
    ['sb_publishable_', 'publishable key', /^[\w-]{31}$/, 'public'],
  ],
  Tailscale: [['tskey-', 'key', /^[a-z]{3,7}-[A-Za-z\d]{6,20}-[A-Za-z\d]{20,64}$/]],
  Telegram: [['', 'bot token', /^\d{8,10}:A[\w-]{34}$/]],
  Twilio: [
    ['SK', 'API key SID', HEX_32],
    ['AC', 'account SID', /^[\da-f]{32}$/, 'public'],
  ],
  Vault: [
    ['hvs.', 'service token', /^[\w-]{24,}$/],
    ['hvb.', 'batch token', LONG_BASE64URL],
  ],
  xAI: [['xai-', 'API key', /^\w{80}$/]],
};

export const API_KEY_FORMATS: ApiKeyFormat[] = Object.entries(ROWS_BY_PROVIDER).flatMap(([provider, rows]) =>
  rows.map(([prefix, keyType, bodyPattern, visibility]) => ({
    provider,
    keyType,
    prefix,
    bodyPattern,
    isPublic: visibility === 'public',
  })),
);

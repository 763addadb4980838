/** A model as its publisher released it: one commit, and the SHA-256 of each file that we read. */
export type Release = {
  repository: string;
  commit: string;
  files: Record<string, string>;
};

const BERT_TOKENIZER =
  'd241a60d5e8f04cc1b2b3e9ef7a4921b27bf526d9f6050ab90f9267a1f9e5c66';

export const EMBEDDER: Release = {
  repository: 'intfloat/e5-small-v2',
  commit: 'ffb93f3bd4047442299a41ebb6fa998a38507c52',
  files: {
    'config.json':
      '5dfb0363cd0243be179c03bcaafd1542d0fbb95e8cbcf575fff3e229342adc2f',
    'tokenizer.json': BERT_TOKENIZER,
    'model.safetensors':
      '45bfa60070649aae2244fbc9d508537779b93b6f353c17b0f95ceccb1c5116c1',
  },
};

export const RERANKER: Release = {
  repository: 'cross-encoder/ms-marco-MiniLM-L6-v2',
  commit: '233902d25c440f23af6f7d6e94d2946bac0bee0a',
  files: {
    'config.json':
      '380e02c93f431831be65d99a4e7e5f67c133985bf2e77d9d4eba46847190bacc',
    'tokenizer.json': BERT_TOKENIZER,
    'model.safetensors':
      '821d1aa69520101d6e0737f78a042ae25b19e5cb9160701909d10434f4aeb0ae',
  },
};

const WHISPER_FILES = {
  'preprocessor_config.json':
    '9b5cd03a36fbb8a627c64d98a5b5b126ead95a77720723944487311f0110b666',
  'vocab.json':
    '8f680bba319e01a653d2e8a5dbc17a9157179e0576e6ce74ce0c06356c6e24f9',
};

export const SPEECH_MODELS = {
  tiny: {
    repository: 'openai/whisper-tiny',
    commit: '169d4a4341b33bc18d8881c4b69c2e104e1cc0af',
    files: {
      ...WHISPER_FILES,
      'config.json':
        'ffdccec4f3211f4c63310f2b7098f309fe70f3952cedc5e4d11e43f5b2379b98',
      'model.safetensors':
        '7ebd0e69e78190ffe1438491fa05cc1f5c1aa3a4c4db3bc1723adbb551ea2395',
    },
  },
  base: {
    repository: 'openai/whisper-base',
    commit: 'e37978b90ca9030d5170a5c07aadb050351a65bb',
    files: {
      ...WHISPER_FILES,
      'config.json':
        'a153c53883a6799b6f056b4a8d1a515c9926d03994682ba88a7616618d7da0c1',
      'model.safetensors':
        '07cadb9f25677c8d50df603e66a98fbd842cce45047139baeb16e6219a1e807b',
    },
  },
  small: {
    repository: 'openai/whisper-small',
    commit: '973afd24965f72e36ca33b3055d56a652f456b4d',
    files: {
      ...WHISPER_FILES,
      'config.json':
        'e6a2b489da1b5aed65a8eb8d1e7466fa867ad5643a8bc138ba708bd56b2875c4',
      'model.safetensors':
        '1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b',
    },
  },
} satisfies Record<string, Release>;

export type SpeechModel = keyof typeof SPEECH_MODELS;

import workerpool from 'workerpool';
import { textReaders } from './long-text.ts';

workerpool.worker(textReaders);

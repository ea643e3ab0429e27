export {decodeFrame, encodeFrame, type Frame} from './codec';
export {FrameSequencer} from './FrameSequencer';
export {SequenceGate} from './SequenceGate';

export {decodeFrame, encodeFrame, type Frame} from './codec';
export {FrameSequencer, type DropReason} from './FrameSequencer';
export {SequenceGate} from './SequenceGate';

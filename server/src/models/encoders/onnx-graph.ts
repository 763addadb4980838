import onnxProto, { type onnx as Onnx } from 'onnx-proto';
import { bytesOf } from '../install/checkpoint.ts';

const { ModelProto, TensorProto, AttributeProto } = onnxProto.onnx;
const { FLOAT, INT8, INT32, INT64 } = TensorProto.DataType;

const RUNTIME_DOMAIN = 'com.microsoft';
const RUNTIME_OPERATORS = new Set([
  'DynamicQuantizeMatMul',
  'EmbedLayerNormalization',
  'Gelu',
  'MultiHeadAttention',
]);

type Attributes = Record<string, number>;

/** Builds an ONNX model. Each method returns the name of the value that it adds. */
export class OnnxGraph {
  private nodes: Onnx.INodeProto[] = [];
  private constants: Onnx.ITensorProto[] = [];
  private inputs: Onnx.IValueInfoProto[] = [];

  tokenInput(name: string) {
    const shape = { dim: [{ dimValue: 1 }, { dimParam: 'tokens' }] };
    this.inputs.push({
      name,
      type: { tensorType: { elemType: INT32, shape } },
    });
    return name;
  }

  constant(
    values: Float32Array | Int8Array | BigInt64Array,
    dims = [values.length],
  ) {
    const name = `constant${this.constants.length}`;
    const integers = values instanceof Int8Array ? INT8 : INT64;
    const dataType = values instanceof Float32Array ? FLOAT : integers;
    this.constants.push({ name, dims, dataType, rawData: bytesOf(values) });
    return name;
  }

  add(
    opType: string,
    input: string[],
    attributes: Attributes = {},
    outputs = 1,
  ) {
    const output = Array.from(
      { length: outputs },
      (_, i) => `node${this.nodes.length}.${i}`,
    );
    this.nodes.push({
      opType,
      input,
      output,
      domain: RUNTIME_OPERATORS.has(opType) ? RUNTIME_DOMAIN : '',
      attribute: Object.entries(attributes).map(([name, value]) =>
        Number.isInteger(value)
          ? { name, type: AttributeProto.AttributeType.INT, i: value }
          : { name, type: AttributeProto.AttributeType.FLOAT, f: value },
      ),
    });
    return output[0]!;
  }

  encode(output: string) {
    this.nodes.push({
      opType: 'Identity',
      input: [output],
      output: ['output'],
    });
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 17 }, { domain: RUNTIME_DOMAIN, version: 1 }],
      graph: {
        name: 'model',
        node: this.nodes,
        initializer: this.constants,
        input: this.inputs,
        output: [{ name: 'output', type: { tensorType: { elemType: FLOAT } } }],
      },
    }).finish();
  }
}

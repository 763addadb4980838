# Installs and starts what the tests beyond `npm test` need, and stops it on exit.
tools="${XDG_CACHE_HOME:-$HOME/.cache}/clinical-record-assistant-ci"
scratch=$(mktemp -d)
chmod 755 "$scratch"
stops=("rm -rf $scratch")
trap 'for stop in "${stops[@]}"; do $stop || true; done' EXIT

install_packages() {
  dpkg -s "$@" >/dev/null 2>&1 && return
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@" >/dev/null
}

start_postgres() {
  local pg_ctl="runuser -u postgres -- $(ls -d /usr/lib/postgresql/*/bin | tail -n 1)/pg_ctl -s -D $scratch/postgres"
  install -d -o postgres "$scratch/postgres"
  (cd "$scratch" && $pg_ctl initdb -o '--auth=trust --encoding=UTF8' &&
    $pg_ctl start -w -l "$scratch/postgres/log" -o '-p 15432 -c listen_addresses=127.0.0.1')
  stops=("env -C / $pg_ctl stop -m immediate" "${stops[@]}")
  export TEST_DATABASE_URL=postgres://postgres@127.0.0.1:15432/postgres
}

start_ollama() {
  local source=https://huggingface.co/HuggingFaceTB/SmolLM2-135M-Instruct/resolve/12fd25f77366fa6b3b4b768ec3050bf629380bac
  local ollama="$tools/ollama/bin/ollama"
  export OLLAMA_HOST=127.0.0.1:11535 OLLAMA_MODELS="$tools/models" OLLAMA_NO_CLOUD=1
  [ -x "$ollama" ] || micromamba create -y -q -p "$tools/ollama" -c conda-forge 'ollama=0.24.0=cpu*'
  "$ollama" serve >"$scratch/ollama.log" 2>&1 &
  stops=("kill $!" "${stops[@]}")
  curl -fs --retry 30 --retry-connrefused --retry-delay 1 "http://$OLLAMA_HOST" >/dev/null

  if ! "$ollama" show smollm2 >/dev/null 2>&1; then
    curl -fsSL --retry 3 --create-dirs --output-dir "$scratch/smollm2" --remote-name-all \
      "$source"/{config.json,model.safetensors,tokenizer.json,tokenizer_config.json,special_tokens_map.json}
    printf 'FROM %s\nPARAMETER num_ctx 4096\nPARAMETER num_thread 2\n' "$scratch/smollm2" >"$scratch/Modelfile"
    "$ollama" create smollm2 -q q8_0 -f "$scratch/Modelfile" 2>/dev/null
  fi
  export TEST_WRITER_URL="http://$OLLAMA_HOST/v1" TEST_WRITER_MODEL=smollm2
}

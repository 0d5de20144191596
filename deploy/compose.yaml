# The backend and its four inference servers on one host with one 80 GB NVIDIA GPU. See docs/backend.md.
name: wakha

x-inference-service: &inference-service
  restart: unless-stopped
  networks: [inference]
  shm_size: 8gb
  environment:
    HF_HOME: /models/huggingface
    HF_TOKEN: ${HF_TOKEN:-}
  volumes:
    - models:/models
  deploy:
    resources:
      reservations:
        devices:
          - { driver: nvidia, count: 1, capabilities: [gpu] }
  healthcheck:
    test: curl --fail --silent http://127.0.0.1:8000/health
    # The first start downloads the model.
    start_period: 1h

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    networks: [public]
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      BACKEND_DOMAIN: ${BACKEND_DOMAIN:?Set BACKEND_DOMAIN in deploy/.env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  backend:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    networks: [public, inference]
    init: true
    stop_grace_period: 25s
    environment:
      TRUST_PROXY: uniquelocal
      RATE_LIMIT_PER_MINUTE: ${RATE_LIMIT_PER_MINUTE:-}
      TRANSCRIPTION_URL: http://transcription:8000/v1
      TRANSCRIPTION_MODEL: large-v3-turbo
      ARABIC_TRANSCRIPTION_URL: http://arabic-transcription:8000/v1
      ARABIC_TRANSCRIPTION_MODEL: &arabic-transcription-model mistralai/Voxtral-Mini-4B-Realtime-Arabic
      TRANSLATION_URL: http://translation:8000/v1
      TRANSLATION_MODEL: &translation-model google/gemma-4-31B-it
      SYNTHESIS_URL: http://synthesis:8000/v1
      SYNTHESIS_MODEL: &synthesis-model openbmb/VoxCPM2
      SYNTHESIS_VOICE: default
      SYNTHESIS_OPTIONS: ${SYNTHESIS_OPTIONS:-}
    depends_on:
      synthesis: { condition: service_healthy }

  # vLLM measures free GPU memory while it starts, so each inference server waits for the previous one.
  transcription:
    <<: *inference-service
    image: ghcr.io/ggml-org/whisper.cpp:main-cuda
    # The image's entrypoint is `bash -c`.
    command:
      - >-
        ./models/download-ggml-model.sh large-v3-turbo /models &&
        exec whisper-server --model /models/ggml-large-v3-turbo.bin --host 0.0.0.0 --port 8000
        --language auto --no-timestamps --inference-path /v1/audio/transcriptions

  arabic-transcription:
    <<: *inference-service
    build:
      dockerfile_inline: |
        FROM vllm/vllm-openai:v0.36.0
        RUN uv pip install --system 'vllm[audio]==0.36.0'
    command:
      - *arabic-transcription-model
      - --tokenizer-mode=mistral
      - --enforce-eager
      - --max-model-len=2048
      - --gpu-memory-utilization=0.17
    depends_on:
      transcription: { condition: service_healthy }

  translation:
    <<: *inference-service
    image: vllm/vllm-openai:v0.36.0
    command:
      - *translation-model
      - --language-model-only
      - --quantization=fp8_per_tensor
      - --max-model-len=16384
      - --gpu-memory-utilization=0.57
    depends_on:
      arabic-transcription: { condition: service_healthy }

  synthesis:
    <<: *inference-service
    build:
      dockerfile_inline: |
        FROM vllm/vllm-omni:v0.36.0
        # voxcpm depends on Gradio, which vLLM-Omni rebuilds for its version of Pillow.
        WORKDIR /app/vllm-omni
        RUN python tools/build_gradio_pillow13.py --output-dir /tmp/wheels
        RUN uv pip install --system 'voxcpm==2.0.3' /tmp/wheels/gradio-*+omni*.whl
    command:
      - vllm
      - serve
      - *synthesis-model
      - --omni
      - --allowed-local-media-path=/voices
      - --gpu-memory-utilization=0.18
    volumes:
      - models:/models
      - ./voices:/voices:ro
    depends_on:
      translation: { condition: service_healthy }

networks:
  public:
  inference:

volumes:
  certificates:
  models:

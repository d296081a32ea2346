import re

import pytest

from entretempo.invitations.page_text import PAGE_TEXT
from entretempo.languages import Language
from tests.support.database import record_statements

CODE = "a1-_" * 7 + "b2c3"


def test_page_opens_the_app_and_shows_the_code(anonymous):
    page = anonymous.get(f"/invite/{CODE}").text

    assert f'href="entretempo://invite/{CODE}"' in page
    assert f">{CODE}</code>" in page


@pytest.mark.parametrize(
    ("accept_language", "heading"),
    [
        ("en-GB,en;q=0.9", "You have been invited"),
        ("de, pt-PT;q=0.5, en;q=0.8", "You have been invited"),
        ("pt-BR, en;q=0.8", "Você recebeu um convite"),
        ("de", "Você recebeu um convite"),
        ("", "Você recebeu um convite"),
    ],
)
def test_page_follows_the_browser_language(anonymous, accept_language, heading):
    page = anonymous.get(f"/invite/{CODE}", headers={"Accept-Language": accept_language}).text

    assert f"<h1>{heading}</h1>" in page


def test_both_languages_have_the_same_strings():
    assert PAGE_TEXT[Language.ENGLISH].keys() == PAGE_TEXT[Language.PORTUGUESE].keys()


def test_page_reads_nothing_from_the_database(anonymous, invitation):
    assert record_statements(lambda: anonymous.get(f"/invite/{invitation['code']}")) == []


@pytest.mark.parametrize("language", ["en", "pt-BR"])
def test_page_says_nothing_of_therapy(anonymous, language):
    page = anonymous.get(f"/invite/{CODE}", headers={"Accept-Language": language}).text

    assert not re.search(r"therap|terap|psych|psic|mood|humor|journal|diário", page, re.IGNORECASE)


def test_page_loads_only_its_own_fonts(anonymous):
    response = anonymous.get(f"/invite/{CODE}")

    font_paths = re.findall(r'url\("(.+?)"\)', response.text)
    assert not re.search(r"https?://", response.text)
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]
    assert [anonymous.get(path, buffered=True).mimetype for path in font_paths] == ["font/ttf"] * 2


def test_page_links_to_the_configured_stores_without_a_referrer(
    anonymous, server_settings, monkeypatch
):
    monkeypatch.setattr(server_settings, "android_app_url", "https://example.com/android")
    monkeypatch.setattr(server_settings, "ios_app_url", "https://example.com/ios")

    response = anonymous.get(f"/invite/{CODE}")

    assert 'href="https://example.com/android"' in response.text
    assert 'href="https://example.com/ios"' in response.text
    assert response.headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("suffix", [".", ").", "/", "%20", "?utm_source=chat"])
def test_text_after_the_link_is_ignored(anonymous, suffix):
    assert f">{CODE}</code>" in anonymous.get(f"/invite/{CODE}{suffix}").text


@pytest.mark.parametrize("code", [CODE[:20], "<img src=x onerror=alert(1)>"])
def test_malformed_code_is_explained_and_not_echoed(anonymous, code):
    page = anonymous.get(f"/invite/{code}", headers={"Accept-Language": "en"}).text

    assert "This link looks incomplete" in page
    assert code not in page
